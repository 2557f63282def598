import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { ANIMATION_DURATION_MS } from '../theme';

/** Two measurements of one height can differ by rounding. */
const LAYOUT_TOLERANCE = 1;

/** Keeps a `BottomSheet` open at the height of its content, until `closeSheet` or a drag closes it. */
export function useBottomSheet(onClose: () => void) {
  const sheetRef = useRef<BottomSheet>(null);
  const containerHeight = useRef(Infinity);
  const isClosing = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);

  // BottomSheet can miss a height change that arrives during its resize animation.
  useEffect(() => {
    const timer = setTimeout(() => sheetRef.current?.snapToIndex(0), 2 * ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentHeight]);

  function closeSheet(): void {
    isClosing.current = true;
    sheetRef.current?.forceClose();
  }

  function handleChange(_index: number, position: number): void {
    if (position >= containerHeight.current - LAYOUT_TOLERANCE) {
      isClosing.current = true;
    }
  }

  // `snapToIndex` reads its target position a frame before it moves. If the content is resized in
  // between, that position is no snap point any more, and BottomSheet reports it as closed.
  function handleClose(): void {
    if (isClosing.current) {
      onClose();
    } else {
      sheetRef.current?.snapToIndex(0);
    }
  }

  function handleContainerLayout(event: LayoutChangeEvent): void {
    containerHeight.current = event.nativeEvent.layout.height;
  }

  function handleContentLayout(event: LayoutChangeEvent): void {
    setContentHeight(event.nativeEvent.layout.height);
  }

  return {
    sheetRef,
    closeSheet,
    handleChange,
    handleClose,
    handleContainerLayout,
    handleContentLayout,
  };
}
