import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import SignaturePad from 'signature_pad';
import type { SignaturePadProps } from '../../../src/core/services/views';
import { createCanvasContext, extractBase64Data } from './canvas';

const PEN_OPTIONS = { penColor: '#0f172a', minWidth: 1.2, maxWidth: 2.6, throttle: 0 };
const TRIM_MARGIN_PX = 8;

function exportTrimmedPng(canvas: HTMLCanvasElement, pad: SignaturePad): string {
  const points = pad.toData().flatMap(stroke => stroke.points);
  const left = Math.min(...points.map(point => point.x)) - TRIM_MARGIN_PX;
  const top = Math.min(...points.map(point => point.y)) - TRIM_MARGIN_PX;
  const right = Math.max(...points.map(point => point.x)) + TRIM_MARGIN_PX;
  const bottom = Math.max(...points.map(point => point.y)) + TRIM_MARGIN_PX;

  const context = createCanvasContext(right - left, bottom - top);
  context.drawImage(canvas, -left, -top);
  return extractBase64Data(context.canvas.toDataURL('image/png'));
}

export function BrowserSignaturePad({ ref, onDrawingChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);
  const handleStroke = useEffectEvent(() => onDrawingChange(true));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, PEN_OPTIONS);
    pad.addEventListener('endStroke', () => handleStroke());
    padRef.current = pad;

    // Setting the size of a canvas erases it.
    const observer = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth;
      canvas.height = canvas.clientHeight;
      pad.redraw();
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    readSignature: async () => {
      if (!canvasRef.current || !padRef.current || padRef.current.isEmpty()) return null;
      return exportTrimmedPng(canvasRef.current, padRef.current);
    },
    clearSignature: () => {
      padRef.current?.clear();
      onDrawingChange(false);
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-canvas"
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
