import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './types';

/** Leaves only the canvas: the app draws its own frame and buttons. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function WebViewSignaturePad({
  ref,
  initialImage,
  onDrawingChange,
  onChange,
}: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clearSignature: () => canvasRef.current?.clearSignature() }));

  function endStroke(): void {
    onDrawingChange(false);
    // The WebView answers through `onOK`.
    canvasRef.current?.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      dataURL={initialImage}
      webStyle={WEB_STYLE}
      // On Android, this keeps a parent ScrollView from taking over a stroke.
      nestedScrollEnabled
      onBegin={() => onDrawingChange(true)}
      onEnd={endStroke}
      onOK={onChange}
    />
  );
}
