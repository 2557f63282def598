import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import { formatLabelValue } from '../../utils/text';

interface HeroCardProps extends PropsWithChildren {
  label: string;
  /** A `StatusPill`. */
  badge?: ReactNode;
  /** Shown below a dividing line. */
  footer?: ReactNode;
}

/** The one dark block of a screen. Text inside it takes `onHero` or `onHeroVariant`. */
export function HeroCard({ label, badge, footer, children }: HeroCardProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Row gap="sm" justify="space-between">
        <AppText variant="label" color="onHeroVariant" style={styles.label}>
          {label}
        </AppText>
        {badge && <View style={[styles.badge, { borderColor: colors.heroOutline }]}>{badge}</View>}
      </Row>
      {children}
      {footer && <View style={[styles.footer, { borderColor: colors.heroOutline }]}>{footer}</View>}
    </LinearGradient>
  );
}

export function HeroStats({ stats }: { stats: { label: string; value: string | number }[] }) {
  return (
    <Row gap="sm" align="flex-start">
      {stats.map(({ label, value }) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={formatLabelValue(label, value)}
          style={styles.stat}
        >
          <AppText variant="title" color="onHero">
            {value}
          </AppText>
          <AppText variant="small" color="onHeroVariant" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

interface HeroPersonProps extends PropsWithChildren {
  name: string;
  description: string;
  /** Replaces the avatar, for a group of people. */
  icon?: IconName;
  hasChevron?: boolean;
  onPress?(): void;
}

/** A person in a `HeroCard`. `children` are actions at the end of the row. */
export function HeroPerson({
  name,
  description,
  icon,
  hasChevron,
  onPress,
  children,
}: HeroPersonProps) {
  const colors = useColors();
  const identity = (
    <Row gap="md">
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors.heroOutline }]}>
          <Icon name={icon} color="onHero" />
        </View>
      ) : (
        <Avatar name={name} />
      )}
      <Stack isFlexible>
        <AppText weight="medium" color="onHero" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="onHeroVariant">
          {description}
        </AppText>
      </Stack>
      {hasChevron && <Icon name="chevron-forward" size={18} color="onHeroVariant" />}
    </Row>
  );
  return (
    <Row gap="sm">
      <Stack isFlexible>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.person}>
            {identity}
          </Touchable>
        ) : (
          identity
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  card: { padding: spacing.page, gap: spacing.sm, borderRadius: radius.hero },
  label: { flexShrink: 1 },
  // In the dark scheme, a pill is as dark as the card.
  badge: { margin: -1, borderWidth: 1, borderRadius: radius.pill },
  footer: { marginTop: spacing.xs, paddingTop: spacing.lg, borderTopWidth: 1 },
  stat: { flexGrow: 1, flexShrink: 1 },
});
