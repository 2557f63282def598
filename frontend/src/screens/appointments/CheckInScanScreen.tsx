import { useTranslation } from 'react-i18next';

import { CheckInRefusal, CheckInSuccess } from '../../components/scanner/CheckInResult';
import { IdCardResult } from '../../components/scanner/IdCardResult';
import { ScannerView } from '../../components/scanner/ScannerView';
import { Banner } from '../../components/ui';
import { useCheckInScan } from '../../hooks/scanner/useCheckInScan';

export function CheckInScanScreen() {
  const { t } = useTranslation();
  const { handleScan, retryScan, isChecking, appointment, idCard, failure } = useCheckInScan();

  return (
    <ScannerView
      title={t('checkIn.scanner.title')}
      hint={t('checkIn.scanner.hint')}
      codeLabel={t('checkIn.code.title')}
      submitLabel={t('checkIn.action')}
      onScan={handleScan}
    >
      {isChecking && (
        <Banner tone="neutral" icon="hourglass-outline" title={t('checkIn.scanner.checking')} />
      )}
      {appointment && <CheckInSuccess appointment={appointment} />}
      {idCard && <IdCardResult card={idCard} />}
      {failure && <CheckInRefusal failure={failure} onRetry={retryScan} />}
    </ScannerView>
  );
}
