import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannerView } from '../../components/scanner/ScannerView';
import { Banner } from '../../components/ui';
import { decodeScannedText } from '../../utils/codes';

export function VisitorScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isUnrecognized, setIsUnrecognized] = useState(false);

  function handleScan(text: string): void {
    const content = decodeScannedText(text);
    setIsUnrecognized(false);
    switch (content.kind) {
      case 'bookingLink':
        return navigation.navigate('VisitorBooking', { bookingCode: content.bookingCode });
      case 'code':
        return navigation.navigate('VisitorBooking', { bookingCode: content.code });
      case 'privateLink':
        return navigation.navigate('VisitorConfirmation', { token: content.token });
      default:
        return setIsUnrecognized(true);
    }
  }

  return (
    <ScannerView
      title={t('visitors.scanner.title')}
      hint={t('visitors.scanner.hint')}
      codeLabel={t('visitors.code.title')}
      submitLabel={t('common.actions.continue')}
      onScan={handleScan}
    >
      {isUnrecognized && (
        <Banner
          tone="error"
          title={t('errors.code_not_recognized')}
          message={t('visitors.scanner.unrecognizedHint')}
        />
      )}
    </ScannerView>
  );
}
