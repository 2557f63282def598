import { type PropsWithChildren, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ScrollLockContext } from '../../contexts/ScrollLockContext';
import { spacing } from '../../theme';

/** Room for the hint or error below a field. */
const FIELD_CLEARANCE = spacing.xxl;

/**
 * The content of a sheet, which keeps the focused field in view when the keyboard shrinks it.
 * KeyboardAwareScrollView would scroll too far: it measures the field before the sheet has risen.
 */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [isScrollLocked, setIsScrollLocked] = useState(false);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - viewportHeight);
      if (minOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isScrollLocked}
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollLockContext value={setIsScrollLocked}>{children}</ScrollLockContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
