import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RowGroup } from './Card';
import { Row, Stack } from './Stack';
import { radius, spacing, useColors } from '../../theme';

const LINE_WIDTHS = ['72%', '56%', '66%', '50%'] as const;

function Placeholder({ width, height }: { width?: DimensionValue; height: number }) {
  return (
    <View
      style={[styles.placeholder, { width, height, backgroundColor: useColors().surfaceVariant }]}
    />
  );
}

/** Stands in for a list of rows while it loads. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.states.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Placeholder width={40} height={40} />
            <Stack isFlexible gap="sm">
              <Placeholder width={LINE_WIDTHS[index % LINE_WIDTHS.length]} height={12} />
              <Placeholder width="36%" height={12} />
            </Stack>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

/** Stands in for cards of the given heights while they load. */
export function BlockSkeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.states.loading')} gap="md">
      {heights.map((height, index) => (
        <Placeholder key={index} height={height} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: radius.hero },
  row: { paddingVertical: spacing.sm + 1 },
});
