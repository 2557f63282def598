import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../../theme';
import {
  getHourMinutes,
  getMinuteOffset,
  GUTTER_WIDTH,
} from '../../../utils/appointments/gridGeometry';
import type { MinuteRange } from '../../../utils/appointments/minuteRange';
import { formatMinute } from '../../../utils/time';
import { AppText } from '../../ui';

const NOW_LABEL_HEIGHT = 18;

interface TimeGutterProps {
  range: MinuteRange;
  /** Undefined unless the current time is on the grid. */
  nowMinute?: number;
}

export function TimeGutter({ range, nowMinute }: TimeGutterProps) {
  const colors = useColors();
  const isCoveredByNow = (minute: number) =>
    nowMinute !== undefined && nowMinute > minute - 8 && nowMinute < minute + 22;

  return (
    <View style={styles.gutter}>
      {getHourMinutes(range).map((minute) => (
        <View
          key={minute}
          style={[
            styles.hour,
            { top: getMinuteOffset(range, minute), borderColor: colors.outlineVariant },
          ]}
        >
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.15}
          >
            {!isCoveredByNow(minute) && formatMinute(minute)}
          </AppText>
        </View>
      ))}
      {nowMinute !== undefined && (
        <View
          style={[
            styles.nowLabel,
            { top: getMinuteOffset(range, nowMinute), backgroundColor: colors.error },
          ]}
        >
          <AppText variant="caption" weight="semiBold" color="surface" allowFontScaling={false}>
            {formatMinute(nowMinute)}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function NowLine({ range, nowMinute }: Required<TimeGutterProps>) {
  return (
    <View
      style={[
        styles.nowLine,
        { top: getMinuteOffset(range, nowMinute), backgroundColor: useColors().error },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER_WIDTH },
  hour: { position: 'absolute', left: 0, right: 0, paddingTop: 1, borderTopWidth: 1 },
  nowLabel: {
    position: 'absolute',
    left: 4,
    right: 0,
    height: NOW_LABEL_HEIGHT,
    marginTop: -NOW_LABEL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    pointerEvents: 'none',
  },
});
