import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraNotice } from './CameraNotice';
import { ManualCodeSheet } from './ManualCodeSheet';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCameraPermission } from '../../hooks/scanner/useCameraPermission';
import { useDistinctScans } from '../../hooks/scanner/useDistinctScans';
import { radius, spacing, useColors } from '../../theme';
import { AppText, Button, HEADER_HEIGHT, IconButton, Row, Stack } from '../ui';

const FRAME_SIZE = 248;

interface ScannerViewProps extends PropsWithChildren {
  title: string;
  hint: string;
  /** The labels of the field and the button for manual entry. */
  codeLabel: string;
  submitLabel: string;
  /** Called once for each code that is scanned or typed. */
  onScan(text: string): void;
}

/** A full-screen camera above a panel that shows `children` and offers manual entry. */
export function ScannerView({
  title,
  hint,
  codeLabel,
  submitLabel,
  onScan,
  children,
}: ScannerViewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { scanner } = useAdapters();
  const { permission, requestPermission } = useCameraPermission();
  const reportScan = useDistinctScans(onScan);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const hasCamera = permission === 'granted' && !hasCameraFailed;

  function renderViewfinder() {
    if (permission === 'denied') {
      return <CameraNotice problem="denied" onResolve={requestPermission} />;
    }
    if (permission === 'blocked') {
      return <CameraNotice problem="blocked" onResolve={scanner.openSettings} />;
    }
    if (hasCameraFailed) {
      return <CameraNotice problem="failed" onResolve={() => setHasCameraFailed(false)} />;
    }
    return (
      <>
        <View style={[styles.frame, { borderColor: colors.onHero }]} />
        <AppText color="onHero" align="center">
          {hint}
        </AppText>
      </>
    );
  }

  return (
    <Stack isFlexible style={{ backgroundColor: colors.heroEnd }}>
      {isFocused && <StatusBar style="light" />}
      {/* Unmounting the preview releases the camera and the torch. */}
      {hasCamera && isFocused && !isTyping && (
        <>
          <scanner.Preview
            isTorchOn={isTorchOn}
            onScan={reportScan}
            onError={() => setHasCameraFailed(true)}
          />
          <View style={styles.scrim} />
        </>
      )}
      <Row style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          icon="close"
          color="onHero"
          label={t('common.actions.close')}
          onPress={navigation.goBack}
        />
        <Stack isFlexible>
          <AppText role="heading" variant="heading" color="onHero" numberOfLines={1}>
            {title}
          </AppText>
        </Stack>
        {hasCamera && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'heroEnd' : 'onHero'}
            background={isTorchOn ? 'onHero' : undefined}
            label={t(isTorchOn ? 'checkIn.scanner.torchOff' : 'checkIn.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
      <Stack isFlexible align="center" justify="center" gap="page" style={styles.viewfinder}>
        {renderViewfinder()}
      </Stack>
      <Stack
        gap="md"
        style={[
          styles.panel,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.page },
        ]}
      >
        {children}
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('checkIn.scanner.manualEntry')}
          onPress={() => setIsTyping(true)}
        />
      </Stack>
      {isTyping && (
        <ManualCodeSheet
          label={codeLabel}
          submitLabel={submitLabel}
          onSubmit={onScan}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps white text readable above a bright picture.
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(18, 22, 28, 0.45)',
    pointerEvents: 'none',
  },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.sm },
  viewfinder: { padding: spacing.xl, pointerEvents: 'box-none' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, flexShrink: 1, borderWidth: 3, borderRadius: 28 },
  panel: {
    padding: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
