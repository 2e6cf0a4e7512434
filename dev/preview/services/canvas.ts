export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context is available for a ${width}x${height} canvas`);
  return context;
}

export function extractBase64Data(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
