import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useShareText } from '../../hooks/useShareText';
import { formatCode } from '../../utils/codes';
import { buildCodePoster } from '../../utils/documents/codePoster';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Button, QrCodeCard, Row, Sheet } from '../ui';

interface CheckInCodeSheetProps {
  appointment: AppointmentDetail;
  onClose(): void;
}

export function CheckInCodeSheet({ appointment, onClose }: CheckInCodeSheetProps) {
  const { t } = useTranslation();
  const { brand, branch, timezone } = useBranch();
  const shareText = useShareText();
  const { check_in_code: code, service_name: service } = appointment;
  const title = t('checkIn.code.title');
  const when = formatDateTime(appointment.start_at, timezone);
  const message = t('checkIn.code.message', {
    service,
    when,
    brand: brand.name,
    branch: branch.name,
    code: formatCode(code),
  });
  const { sharePdf, isSharing } = useDocumentActions(() =>
    buildCodePoster({
      title,
      subtitle: joinDetails(service, when),
      qrText: code,
      code,
      footnote: t('checkIn.code.hint'),
    }),
  );

  const footer = (
    <Row gap="sm">
      <Button
        isFlexible
        variant="secondary"
        label={t('checkIn.code.shareText')}
        onPress={() => shareText(message)}
      />
      <Button
        isFlexible
        icon="share-outline"
        label={t('documents.sharePdf')}
        isLoading={isSharing}
        onPress={sharePdf}
      />
    </Row>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <QrCodeCard
        text={code}
        code={code}
        label={title}
        hint={joinDetails(appointment.customer_name, when)}
      />
    </Sheet>
  );
}
