import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { getPublicFileUrl } from '../../api/client';
import type { BrandResponse } from '../../api/generated';
import { fontFamilies, getReadableTextColor } from '../../theme';
import { getInitials } from '../../utils/names';

interface BrandLogoProps {
  brand: Pick<BrandResponse, 'name' | 'primary_color' | 'logo_file_id'>;
  /** A picked image that is not uploaded yet. */
  previewUri?: string;
  size?: number;
}

export function BrandLogo({ brand, previewUri, size = 44 }: BrandLogoProps) {
  const uri = previewUri ?? (brand.logo_file_id && getPublicFileUrl(brand.logo_file_id));
  const frame = { width: size, height: size, borderRadius: size * 0.28 };

  if (uri) {
    return (
      <Image
        accessibilityLabel={brand.name}
        source={uri}
        contentFit="contain"
        style={[styles.image, frame]}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.monogram, frame, { backgroundColor: brand.primary_color }]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.initial,
          { fontSize: size * 0.46, color: getReadableTextColor(brand.primary_color) },
        ]}
      >
        {getInitials(brand.name, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent logos are drawn for a white page.
  image: { backgroundColor: 'white' },
  monogram: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fontFamilies.bold },
});
