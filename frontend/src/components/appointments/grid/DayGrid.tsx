import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppointmentCard } from './AppointmentCard';
import { BlockButtons } from './BlockButtons';
import { ClassCard } from './ClassCard';
import { ColumnHeaders, type StaffColumn } from './ColumnHeaders';
import { GridBackground } from './GridBackground';
import { LiftedCard } from './LiftedCard';
import { NowLine, TimeGutter } from './TimeGutter';
import type { UnavailablePeriod } from '../../../api/generated';
import { LIFT_DELAY_MS, useCardDrag } from '../../../hooks/appointments/useCardDrag';
import { useScrollAxis } from '../../../hooks/appointments/useGridScroll';
import {
  getCardRectangle,
  getColumnWidth,
  getMinuteOffset,
  getRangeHeight,
  type GridPosition,
  GUTTER_WIDTH,
  PIXELS_PER_MINUTE,
  SNAP_MINUTES,
  snapToGrid,
} from '../../../utils/appointments/gridGeometry';
import type { GridCard, GridLayout } from '../../../utils/appointments/gridLayout';
import { isClassSession } from '../../../utils/appointments/scheduleEntry';
import { FAB_SIZE } from '../../ui';

/** How much of the past shows above the now line when the grid opens. */
const INITIAL_PAST_MINUTES = 150;
const MAX_TAP_DISTANCE = 10;

export interface DayGridProps {
  layout: GridLayout;
  /** The current time, if the grid shows today. */
  nowMinute?: number;
  onPressEmptyTime(position: GridPosition): void;
  onPressStaff(staff: StaffColumn): void;
  onPressPeriod(period: UnavailablePeriod): void;
  onDrop(card: GridCard, position: GridPosition): void;
}

export function DayGrid({
  layout,
  nowMinute,
  onPressEmptyTime,
  onPressStaff,
  onPressPeriod,
  onDrop,
}: DayGridProps) {
  const { startMinute, endMinute, cards, blocks } = layout;
  const columnCount = layout.columns.length;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - GUTTER_WIDTH;
  const columnWidth = getColumnWidth(width, columnCount, fontScale);
  const [height, setHeight] = useState(0);
  const geometry = useMemo(
    () => ({ startMinute, endMinute, columnCount, columnWidth }),
    [columnCount, columnWidth, endMinute, startMinute],
  );
  const horizontal = useScrollAxis();
  const vertical = useScrollAxis();
  const { gesture, liftedCard, dragPosition } = useCardDrag(
    cards,
    geometry,
    { width, height, horizontal, vertical },
    onDrop,
  );
  const isNowVisible =
    nowMinute !== undefined && nowMinute >= startMinute && nowMinute <= endMinute;

  const hasScrolledToNow = useRef(false);
  function scrollToNow(): void {
    if (isNowVisible && !hasScrolledToNow.current) {
      const y = Math.max(0, getMinuteOffset(geometry, nowMinute - INITIAL_PAST_MINUTES));
      vertical.scrollProps.ref.current?.scrollTo({ y, animated: false });
    }
    hasScrolledToNow.current = true;
  }

  // Half a step is subtracted, so that a tap picks the step that it is in and not the nearest.
  const emptyTimeTap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LIFT_DELAY_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      onPressEmptyTime(snapToGrid(geometry, x, y - (SNAP_MINUTES * PIXELS_PER_MINUTE) / 2)),
    );

  function renderCard(card: GridCard) {
    const { entry } = card;
    const cardProps = {
      startMinute: card.startMinute,
      isLifted: card === liftedCard,
      ...getCardRectangle(geometry, card),
    };
    return isClassSession(entry) ? (
      <ClassCard key={entry.id} classSession={entry} {...cardProps} />
    ) : (
      <AppointmentCard
        key={entry.id}
        appointmentId={entry.id}
        customerName={entry.customer_name}
        serviceName={entry.service_name}
        status={entry.status}
        source={entry.source}
        {...cardProps}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <ColumnHeaders
        layout={layout}
        columnWidth={geometry.columnWidth}
        scrollX={horizontal.offset}
        onPressStaff={onPressStaff}
      />
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          <Animated.ScrollView
            {...vertical.scrollProps}
            onContentSizeChange={scrollToNow}
            contentContainerStyle={styles.rows}
          >
            <TimeGutter range={geometry} nowMinute={isNowVisible ? nowMinute : undefined} />
            <Animated.ScrollView
              {...horizontal.scrollProps}
              horizontal
              bounces={false}
              showsHorizontalScrollIndicator={false}
            >
              <View
                style={{
                  width: geometry.columnWidth * columnCount,
                  height: getRangeHeight(geometry),
                }}
              >
                <GestureDetector gesture={emptyTimeTap} touchAction="manipulation">
                  <View collapsable={false} style={StyleSheet.absoluteFill}>
                    <GridBackground
                      blocks={blocks}
                      geometry={geometry}
                      scrollX={horizontal.offset}
                    />
                  </View>
                </GestureDetector>
                <BlockButtons blocks={blocks} geometry={geometry} onPressPeriod={onPressPeriod} />
                {isNowVisible && <NowLine range={geometry} nowMinute={nowMinute} />}
                {cards.map(renderCard)}
                {liftedCard && (
                  <LiftedCard
                    card={liftedCard}
                    layout={layout}
                    geometry={geometry}
                    dragPosition={dragPosition}
                  />
                )}
              </View>
            </Animated.ScrollView>
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { flexDirection: 'row', paddingBottom: FAB_SIZE },
});
