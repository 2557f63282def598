import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BookingSettingsResponse } from '../../api/generated';
import { getBookingSettingsOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  ActionTiles,
  BlockSkeleton,
  Button,
  PendingScreen,
  QrCodeCard,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { BookingSettings } from '../../components/visitors/BookingSettings';
import { useBranch } from '../../contexts/BranchContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useShareText } from '../../hooks/useShareText';
import { buildCodePoster } from '../../utils/documents/codePoster';

export function BookingCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, brand, branch, hasPermission } = useBranch();
  const shareText = useShareText();
  const query = useQuery(getBookingSettingsOptions({ path }));
  const title = t('visitors.code.title');

  const settings = query.data;
  if (!settings) {
    return (
      <PendingScreen title={title} query={query} skeleton={<BlockSkeleton heights={[320, 66]} />} />
    );
  }

  const { booking_code: bookingCode, booking_url: url } = settings;
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<PosterButtons settings={settings} />}
      query={query}
    >
      <QrCodeCard
        text={url}
        code={bookingCode}
        size={200}
        label={title}
        hint={t('visitors.code.hint')}
      />
      <ActionTiles
        actions={[
          {
            label: t('visitors.code.shareLink'),
            icon: 'link-outline',
            onPress: () =>
              shareText(
                t('visitors.code.message', { brand: brand.name, branch: branch.name, url }),
              ),
          },
          {
            label: t('visitors.code.open'),
            icon: 'phone-portrait-outline',
            onPress: () => navigation.navigate('VisitorBooking', { bookingCode }),
          },
        ]}
      />
      {hasPermission('settings_edit') && <BookingSettings settings={settings} />}
    </Screen>
  );
}

function PosterButtons({ settings }: { settings: BookingSettingsResponse }) {
  const { t } = useTranslation();
  const { printDocument, sharePdf, isPrinting, isSharing } = useDocumentActions(() =>
    buildCodePoster({
      title: t('visitors.code.posterTitle'),
      subtitle: t('visitors.code.posterSubtitle'),
      qrText: settings.booking_url,
      code: settings.booking_code,
      footnote: settings.booking_url,
    }),
  );
  return (
    <Row gap="sm">
      <Button
        isFlexible
        variant="secondary"
        icon="share-outline"
        label={t('documents.sharePdf')}
        isLoading={isSharing}
        onPress={sharePdf}
      />
      <Button
        isFlexible
        icon="print-outline"
        label={t('visitors.code.printPoster')}
        isLoading={isPrinting}
        onPress={printDocument}
      />
    </Row>
  );
}
