import { useTranslation } from 'react-i18next';

import type { OnboardingDocument } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useEmployeePhoto } from '../../hooks/identity/useEmployeePhoto';
import { getFirstName } from '../../utils/names';
import { EmployeePhotoField } from '../identity/EmployeePhotoField';
import {
  AppText,
  Card,
  HeroCard,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Section,
  Stack,
  StatusPill,
} from '../ui';

interface OnboardingStepsProps {
  documents: OnboardingDocument[];
  onOpenNext(): void;
}

export function OnboardingSteps({ documents, onOpenNext }: OnboardingStepsProps) {
  const { t } = useTranslation();
  const { employee } = useBranch();
  const { hasPhoto } = useEmployeePhoto(employee.id);
  const signedCount = documents.filter((document) => document.is_signed).length;
  const isFinished = signedCount === documents.length;

  function renderDocument({ template_id, title, is_signed, draft }: OnboardingDocument) {
    if (draft) {
      return (
        <ListRow
          key={template_id}
          icon="create-outline"
          title={title}
          titleColor="primary"
          subtitle={t('contracts.onboarding.next')}
          onPress={onOpenNext}
        />
      );
    }
    const icon = is_signed ? (
      <Icon name="checkmark-circle" color="success" />
    ) : (
      <Icon name="lock-closed-outline" color="onSurfaceVariant" />
    );
    const subtitle = t(is_signed ? 'contracts.signing.signed' : 'contracts.onboarding.later');
    return <ListRow key={template_id} leading={icon} title={title} subtitle={subtitle} />;
  }

  const progressPill = documents.length > 0 && (
    <StatusPill
      tone={isFinished ? 'success' : 'warning'}
      label={t('contracts.onboarding.progress', { signedCount, total: documents.length })}
    />
  );

  return (
    <>
      <HeroCard label={t('contracts.onboarding.title')} badge={progressPill}>
        <AppText role="heading" variant="title" color="onHero">
          {t('contracts.onboarding.welcome', { name: getFirstName(employee.name) })}
        </AppText>
        <AppText color="onHeroVariant">
          {t(isFinished ? 'contracts.onboarding.finished' : 'contracts.onboarding.introduction')}
        </AppText>
      </HeroCard>
      {documents.length > 0 && (
        <Section title={t('contracts.onboarding.documents')}>
          <RowGroup>{documents.map(renderDocument)}</RowGroup>
        </Section>
      )}
      <Section title={t('contracts.onboarding.photo')}>
        <Card>
          <Row gap="lg">
            <EmployeePhotoField employeeId={employee.id} name={employee.name} />
            <Stack isFlexible>
              <AppText color="onSurfaceVariant">
                {t(hasPhoto ? 'contracts.onboarding.photoAdded' : 'contracts.onboarding.photoHint')}
              </AppText>
            </Stack>
          </Row>
        </Card>
      </Section>
    </>
  );
}
