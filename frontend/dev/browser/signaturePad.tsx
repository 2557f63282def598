import { type PointerEvent, useEffect, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '../../src/adapters/types';

const PIXEL_RATIO = 2;
const CANVAS_STYLE = { width: '100%', height: '100%', touchAction: 'none' };

/** A plain canvas, because the phone's pad needs a native WebView. */
export function SignaturePad({ ref, initialImage, onDrawingChange, onChange }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const getContext = () => canvasRef.current?.getContext('2d');

  useImperativeHandle(ref, () => ({
    clearSignature() {
      const context = getContext();
      context?.clearRect(0, 0, context.canvas.width, context.canvas.height);
    },
  }));

  useEffect(() => {
    const canvas = canvasRef.current!;
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    const context = canvas.getContext('2d')!;
    Object.assign(context, { lineWidth: 4, lineCap: 'round', lineJoin: 'round' });
    if (initialImage) {
      const image = new Image();
      image.onload = () => context.drawImage(image, 0, 0);
      image.src = initialImage;
    }
  }, [initialImage]);

  function extendStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      getContext()?.lineTo(nativeEvent.offsetX * PIXEL_RATIO, nativeEvent.offsetY * PIXEL_RATIO);
      getContext()?.stroke();
    }
  }

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    getContext()?.beginPath();
    extendStroke(event);
    onDrawingChange(true);
  }

  function endStroke(event: PointerEvent<HTMLCanvasElement>): void {
    onDrawingChange(false);
    onChange(event.currentTarget.toDataURL());
  }

  return (
    <canvas
      ref={canvasRef}
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
}
