import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, radius } from '../../theme';
import { getInitials } from '../../utils/names';

const BACKGROUND_COLORS = ['#C3CBB4', '#E3C58A', '#E2D5B8', '#BFC6CF', '#E2B7A3', '#CDBFD6'];
const TEXT_COLOR = '#2A2419';

function getBackgroundColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
}

export interface AvatarProps {
  name: string;
  size?: number;
  /** Covers the initials. */
  photoUri?: string;
}

export function Avatar({ name, size = 40, photoUri }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getBackgroundColor(name) },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.max(12, size * 0.36) }]}
      >
        {getInitials(name, size < 32 ? 1 : 2)}
      </Text>
      {photoUri ? <Image source={photoUri} cachePolicy="memory" style={styles.photo} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  photo: { position: 'absolute', inset: 0, borderRadius: radius.pill },
  initials: { fontFamily: fontFamilies.semiBold, color: TEXT_COLOR },
});
