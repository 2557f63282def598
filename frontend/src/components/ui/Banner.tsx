import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { radius, spacing, type Tone, toneColors, useColors } from '../../theme';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

export function Banner({ tone, title, message, icon = defaultIcons[tone] }: BannerProps) {
  const { background, foreground } = toneColors[tone];
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap="md"
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Stack isFlexible>
        <AppText variant="small" weight={message ? 'semiBold' : 'medium'} color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 10, borderRadius: radius.field },
});
