import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Row, Stack } from './Stack';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useBottomSheet } from '../../hooks/useBottomSheet';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { ANIMATION_DURATION_MS, radius, spacing, useColors } from '../../theme';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const BACKDROP_OPACITY = 0.45;
/** The drag handle, and a strip of the screen behind the sheet. */
const TOP_CLEARANCE = 48;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays below the title while the content scrolls. The sheet then keeps its full height. */
  searchField?: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  searchField,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;
  const keyboardHeight = useKeyboardHeight();
  const { dismissToast } = useFeedback();
  const {
    sheetRef,
    closeSheet,
    handleChange,
    handleClose,
    handleContainerLayout,
    handleContentLayout,
  } = useBottomSheet(onClose);
  const confirmDiscard = useDiscardGuard(hasUnsavedChanges);
  // -1 while closed and 0 while open.
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: (animatedIndex.get() + 1) * BACKDROP_OPACITY,
  }));

  async function requestClose(): Promise<void> {
    if (await confirmDiscard()) {
      closeSheet();
    }
  }

  useHardwareBack(requestClose);
  // Either would cover the sheet. This runs before the portal mounts the content, so a field in
  // the sheet can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    dismissToast();
  }, [dismissToast]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onLayout={handleContainerLayout}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.backdrop, backdropStyle]} />
        </Pressable>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          onChange={handleChange}
          onClose={handleClose}
          backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetView>
            <View
              onLayout={handleContentLayout}
              style={{
                maxHeight,
                height: searchField ? maxHeight : undefined,
                paddingBottom: Math.max(insets.bottom, keyboardHeight),
              }}
            >
              <Row style={styles.header}>
                <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  color="onSurfaceVariant"
                  label={t('common.actions.close')}
                  onPress={requestClose}
                />
              </Row>
              {searchField && <View style={styles.pinned}>{searchField}</View>}
              <SheetScrollView>{children}</SheetScrollView>
              {footer && (
                <Stack gap="sm" style={styles.pinned}>
                  {footer}
                </Stack>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

// The library's own background and handle are announced as sliders, in English, that do nothing.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View aria-hidden style={style} />;
}

function SheetHandle() {
  return <View aria-hidden style={[styles.handle, { backgroundColor: useColors().outline }]} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 36, height: 4, margin: 10, alignSelf: 'center', borderRadius: 2, opacity: 0.5 },
  header: { paddingLeft: spacing.page, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
  pinned: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
