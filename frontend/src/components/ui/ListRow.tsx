import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';
import { useLineLimit } from '../../hooks/useLineLimit';
import { type ColorName, CONTROL_HEIGHT, spacing } from '../../theme';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Replaces the subtitle. */
  errorMessage?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  detail?: string;
  /** A strong figure at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  errorMessage,
  icon,
  leading,
  detail,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDisabled,
  ...accessibilityProps
}: ListRowProps) {
  const titleLineLimit = useLineLimit(2);
  const subtitleLineLimit = useLineLimit(3);
  const secondLine = errorMessage ?? subtitle;
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor} />}
      {leading}
      <Stack isFlexible>
        <AppText weight="medium" color={titleColor} numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {secondLine ? (
          <AppText
            variant="small"
            role={errorMessage ? 'alert' : undefined}
            color={errorMessage ? 'error' : 'onSurfaceVariant'}
            numberOfLines={subtitleLineLimit}
          >
            {secondLine}
          </AppText>
        ) : null}
      </Stack>
      {trailing}
      {detail ? (
        <AppText color="onSurfaceVariant" align="right" style={styles.endText}>
          {detail}
        </AppText>
      ) : null}
      {value ? (
        <AppText weight="semiBold" align="right" style={styles.endText}>
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

/** A muted label with its value, as in a summary. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <AppText color="onSurfaceVariant" style={styles.endText}>
        {label}
      </AppText>
      <AppText weight="medium" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  endText: { maxWidth: '55%' },
  value: { flex: 1 },
});
