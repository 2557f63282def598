import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { type FilledIconName, Icon } from './Icon';
import { Stack } from './Stack';
import { radius, spacing, useColors } from '../../theme';

const ILLUSTRATION_ICON_SIZE = 76;

export interface EmptyStateProps {
  /** The filled and the outlined icon are layered into a drawing. */
  illustration: FilledIconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <View style={[styles.disc, { backgroundColor: useColors().primaryContainer }]}>
        <View style={styles.layer}>
          <Icon name={illustration} size={ILLUSTRATION_ICON_SIZE} color="surface" />
        </View>
        <View style={styles.layer}>
          <Icon
            name={`${illustration}-outline`}
            size={ILLUSTRATION_ICON_SIZE}
            color="onPrimaryContainer"
          />
        </View>
      </View>
      <Stack gap="sm">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function NoResults({ search, action }: { search: string; action?: ButtonProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="telescope"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage', { search })}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  layer: { position: 'absolute', transform: [{ rotate: '-8deg' }] },
});
