import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Grid } from './Grid';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { radius, shadow, spacing, useColors } from '../../theme';

const MAX_COLUMN_COUNT = 4;

interface TileAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** `false` entries are skipped, so that a caller can write `condition && action`. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }) {
  const colors = useColors();
  const visibleActions = actions.filter((action) => action !== false);
  if (visibleActions.length === 0) {
    return null;
  }
  const rowCount = Math.ceil(visibleActions.length / MAX_COLUMN_COUNT);
  return (
    <Grid columnCount={Math.ceil(visibleActions.length / rowCount)}>
      {visibleActions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <Icon name={icon} color="primary" />
          <AppText variant="small" weight="medium" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
});
