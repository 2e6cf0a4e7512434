import { PixelRatio } from 'react-native';

// Hermes provides atob, but React Native's types do not declare it.
declare function atob(base64: string): string;

const MIN_SIGNATURE_EXTENT_DP = 24;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
/** Encodes the first 24 bytes, which end with the width and the height. */
const PNG_HEADER_BASE64_LENGTH = 32;

/** The pad trims its PNG to the strokes, in device pixels, so an accidental tap gives a tiny image. */
export function isSignatureLargeEnough(base64Png: string): boolean {
  const headerText = atob(base64Png.slice(0, PNG_HEADER_BASE64_LENGTH));
  const headerBytes = Uint8Array.from(headerText, character => character.charCodeAt(0));
  const header = new DataView(headerBytes.buffer);
  const extentPx = Math.max(
    header.getUint32(PNG_WIDTH_OFFSET),
    header.getUint32(PNG_HEIGHT_OFFSET),
  );
  return extentPx >= PixelRatio.getPixelSizeForLayoutSize(MIN_SIGNATURE_EXTENT_DP);
}
