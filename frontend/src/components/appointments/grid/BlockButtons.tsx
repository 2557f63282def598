import { Pressable, StyleSheet } from 'react-native';

import type { BusyKind, UnavailablePeriod } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { useColors } from '../../../theme';
import { describeBlock, type GridBlock } from '../../../utils/appointments/gridBlocks';
import { getBlockRectangle, type GridGeometry } from '../../../utils/appointments/gridGeometry';
import { joinPhrases } from '../../../utils/text';
import { formatMinuteRange } from '../../../utils/time';

interface BlockButtonsProps {
  blocks: GridBlock[];
  geometry: GridGeometry;
  onPressPeriod(period: UnavailablePeriod): void;
}

/** A transparent button over each block that the user may edit. */
export function BlockButtons({ blocks, geometry, onPressPeriod }: BlockButtonsProps) {
  const colors = useColors();
  const { hasPermission, isHeadOfficeLocked } = useBranch();
  const isEditable: Partial<Record<BusyKind, boolean>> = {
    blocked_time: true,
    branch_closure: hasPermission('settings_edit') && !isHeadOfficeLocked,
    not_working: hasPermission('employees_edit'),
  };
  const pressedStyle = { backgroundColor: colors.onSurface, opacity: 0.08 };

  return blocks.map((block, index) => {
    const { period, startMinute, endMinute } = block;
    if (!period || !isEditable[period.kind]) {
      return null;
    }
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={joinPhrases(describeBlock(block), formatMinuteRange(startMinute, endMinute))}
        onPress={() => onPressPeriod(period)}
        style={({ pressed }) => [
          styles.button,
          getBlockRectangle(geometry, block),
          pressed && pressedStyle,
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
