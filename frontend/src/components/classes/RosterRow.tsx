import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBranch } from '../../contexts/BranchContext';
import { spacing } from '../../theme';
import { IconButton, ListRow, type ListRowProps, Row, Stack } from '../ui';

interface RosterRowProps
  extends PropsWithChildren, Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'onPress'> {
  onRemove?(): void;
}

/** A person on a roster. `children` lie outside the pressable row, so screen readers reach them. */
export function RosterRow({ onRemove, children, ...rowProps }: RosterRowProps) {
  const { t } = useTranslation();
  const { hasPermission } = useBranch();
  return (
    <Row role="group" aria-label={rowProps.title}>
      <Stack isFlexible style={styles.person}>
        <ListRow {...rowProps} hasChevron={false} />
      </Stack>
      {children}
      {onRemove && hasPermission('appointments_cancel') && (
        <Stack style={styles.removeButton}>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('classes.roster.remove', { name: rowProps.title })}
            onPress={onRemove}
          />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { marginRight: spacing.sm },
  removeButton: { marginRight: -spacing.md },
});
