import { useImperativeHandle, useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../core/services/views';
import { rejectAfterTimeout } from './reject-after-timeout';

const READ_TIMEOUT_MS = 5000;
const PNG_DATA_URL_PREFIX = 'data:image/png;base64,';

const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({ ref, onDrawingChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const hasStrokesRef = useRef(false);
  const pendingReadsRef = useRef<((base64Png: string | null) => void)[]>([]);

  function setHasStrokes(hasStrokes: boolean): void {
    hasStrokesRef.current = hasStrokes;
    onDrawingChange(hasStrokes);
  }

  function resolvePendingReads(base64Png: string | null): void {
    pendingReadsRef.current.splice(0).forEach(resolve => resolve(base64Png));
  }

  useImperativeHandle(ref, () => ({
    readSignature: async () => {
      // A page that is still loading has no strokes, and would never answer.
      if (!hasStrokesRef.current) return null;
      const result = new Promise<string | null>(resolve => pendingReadsRef.current.push(resolve));
      canvasRef.current?.readSignature();
      return rejectAfterTimeout(result, READ_TIMEOUT_MS, 'readSignature');
    },
    clearSignature: () => canvasRef.current?.clearSignature(),
  }));

  // Only the callbacks may vary: a change to another prop reloads the page and erases the drawing.
  return (
    <SignatureCanvas
      ref={canvasRef}
      webStyle={CANVAS_ONLY_CSS}
      trimWhitespace
      minWidth={1.5}
      maxWidth={3}
      onBegin={() => setHasStrokes(true)}
      onClear={() => setHasStrokes(false)}
      onLoadEnd={() => setHasStrokes(false)}
      onOK={dataUrl => resolvePendingReads(dataUrl.slice(PNG_DATA_URL_PREFIX.length) || null)}
      onEmpty={() => resolvePendingReads(null)}
    />
  );
}
