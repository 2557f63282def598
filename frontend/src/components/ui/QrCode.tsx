import { create as encodeQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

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

/** Returns an SVG path with one unit square for each dark module. */
function buildQrDrawing(text: string): { path: string; viewBox: string } {
  const { data, size } = encodeQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { path: squares.join(''), viewBox: `0 0 ${size} ${size}` };
}

/** Black on white in both color schemes, with the blank margin that scanners need. */
export function QrCode({ text, label, size = 168 }: QrCodeProps) {
  const { path, viewBox } = useMemo(() => buildQrDrawing(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill="black" />
      </Svg>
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
  card: { alignItems: 'center' },
  code: { letterSpacing: 2 },
});
