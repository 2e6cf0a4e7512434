type NonEmptyList<Item> = readonly [Item, ...Item[]];

const SANS_FONT = 'Arial, Liberation Sans, DejaVu Sans, sans-serif';
export const MONOSPACE_FONT = 'Courier New, Liberation Mono, DejaVu Sans Mono, monospace';

/** Returns an integer from `min` to `max` that depends only on its arguments. */
export function deriveInteger(seed: number, min: number, max: number): number {
  const fraction = Math.abs(Math.sin(seed * 12.9898 + min + max * 0.37) * 43758.5453) % 1;
  return min + Math.floor(fraction * (max - min + 1));
}

/** Consecutive seeds select different items. */
export function selectItem<Item>(seed: number, items: NonEmptyList<Item>): Item {
  return items[seed % items.length] ?? items[0];
}

export function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createMarkup(index)).join('');
}

/** Wraps `sceneMarkup`, drawn on 600 by 800 units, as a 1200 by 1600 pixel photo with a vignette. */
export function createPhotoSvg(sceneMarkup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 600 800" font-family="${SANS_FONT}">
    <defs>
      <radialGradient id="vignette" cx="0.42" cy="0.36" r="0.85">
        <stop offset="0" stop-color="#fff8e7" stop-opacity="0.12"/>
        <stop offset="0.5" stop-color="#40382c" stop-opacity="0.02"/>
        <stop offset="1" stop-opacity="0.38"/>
      </radialGradient>
      <linearGradient id="steel">
        <stop offset="0" stop-color="#6f777e"/><stop offset="0.35" stop-color="#eef1f3"/>
        <stop offset="1" stop-color="#596168"/>
      </linearGradient>
      <filter id="blur" x="-30%" y="-50%" width="160%" height="200%"><feGaussianBlur stdDeviation="7"/></filter>
    </defs>
    ${sceneMarkup}
    <rect width="600" height="800" fill="url(#vignette)"/>
  </svg>`;
}
