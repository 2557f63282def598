import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { AppText } from './AppText';
import { Card } from './Card';
import { radius, spacing } from '../../theme';
import { formatCode } from '../../utils/codes';

interface QrCodeProps {
  text: string;
  /** Read by screen readers. */
  label: string;
  size?: number;
}

/** Black on white in both color schemes, with the blank margin that scanners need. */
export function QrCode({ text, label, size = 168 }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QrCodeSvg value={text} size={size} />
    </View>
  );
}

/** A QR code above the `code` to type when it cannot be scanned. */
export function QrCodeCard({
  code,
  hint,
  ...qrCodeProps
}: QrCodeProps & { code: string; hint: string }) {
  return (
    <Card style={styles.card}>
      <QrCode {...qrCodeProps} />
      <AppText selectable variant="title" align="center" style={styles.code}>
        {formatCode(code)}
      </AppText>
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {hint}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.page, borderRadius: radius.field, backgroundColor: 'white' },
  card: { alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 2 },
});
