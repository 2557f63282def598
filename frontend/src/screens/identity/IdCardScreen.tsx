import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { IdCard } from '../../api/generated';
import { getIdCardOptions } from '../../api/generated/@tanstack/react-query.gen';
import { SignedDocumentsSection } from '../../components/contracts/SignedDocumentsSection';
import { IdCardView } from '../../components/identity/IdCardView';
import {
  BlockSkeleton,
  IconButton,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useEmployeePhoto } from '../../hooks/identity/useEmployeePhoto';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { buildIdCardDocument } from '../../utils/documents/idCard';

export function IdCardScreen({ route }: StaticScreenProps<{ employeeId: string }>) {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const { path, employee, hasModule } = useBranch();
  const query = useQuery(getIdCardOptions({ path: { ...path, employee_id: employeeId } }));
  const title = t(employeeId === employee.id ? 'identity.card.ownTitle' : 'identity.card.title');

  return (
    <Screen
      header={
        <ScreenHeader title={title} action={query.data && <CardActions card={query.data} />} />
      }
      query={query}
    >
      <QueryView query={query} skeleton={<BlockSkeleton heights={[490, 104]} />}>
        {(card) => (
          <>
            <IdCardView card={card} />
            {hasModule('contracts') && <SignedDocumentsSection employeeId={employeeId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CardActions({ card }: { card: IdCard }) {
  const { t } = useTranslation();
  const { photoUri } = useEmployeePhoto(card.employee_id);
  const actions = useDocumentActions(() => buildIdCardDocument(card, photoUri), card);
  return (
    <Row>
      <IconButton
        icon="print-outline"
        label={t('identity.card.print')}
        isDisabled={actions.isPrinting}
        onPress={actions.printDocument}
      />
      <IconButton
        icon="share-outline"
        label={t('documents.sharePdf')}
        isDisabled={actions.isSharing}
        onPress={actions.sharePdf}
      />
    </Row>
  );
}
