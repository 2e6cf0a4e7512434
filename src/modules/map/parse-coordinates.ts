import { latitudeSchema, longitudeSchema, type Coordinates } from '@kilopost/domain';
import { convert } from 'geo-coordinates-parser';

export type ParsedCoordinates =
  /** For `reversed`, the text had the longitude first and `coordinates` is the swapped pair. */
  | { status: 'valid' | 'reversed'; coordinates: Coordinates }
  | { status: 'short_link' | 'link_without_coordinates' | 'out_of_range' | 'invalid' };

/** About 0.1 m. */
const DECIMAL_PLACES = 6;

const POINT_NUMBER = String.raw`([-+]?\d+\.\d+)`;
const COMMA_NUMBER = String.raw`([-+]?\d+,\d+)`;

/** Both numbers need decimals: `10,77` is half of a pair, not 10° N 77° E. */
const PAIR_PATTERNS = [POINT_NUMBER, COMMA_NUMBER].map(
  number => new RegExp(`^[([]? ?${number}°?(?: ?N)?[ ,;]+${number}°?(?: ?E)? ?[)\\]]?$`, 'i'),
);

/** Most exact first: the place, the requested point, the centre of the view. */
const LINK_PATTERNS = [
  // A link can hold an earlier search result too; the selected place comes last.
  `!3d${POINT_NUMBER}!4d${POINT_NUMBER}(?!.*!3d)`,
  `[?&](?:q|query|destination|daddr|coordinate)=${POINT_NUMBER},[ +]?${POINT_NUMBER}`,
  `/(?:place|search)/${POINT_NUMBER},[ +]?${POINT_NUMBER}`,
  `[?&]ll=${POINT_NUMBER},${POINT_NUMBER}`,
  `@${POINT_NUMBER},${POINT_NUMBER}`,
].map(pattern => new RegExp(pattern));

const LINK_PATTERN = /https?:\/\/|\.(?:com|vn)\//i;
const SHORT_LINK_PATTERN = /\b(?:goo\.gl|g\.co|share\.google|maps\.apple\/p)\//i;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(DECIMAL_PLACES)), lng: Number(lng.toFixed(DECIMAL_PLACES)) };
}

function isInRange({ lat, lng }: Coordinates): boolean {
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success;
}

// Every longitude of Vietnam is above 90, so a reversed pair is never a valid one.
function classifyPair(first: number, second: number): ParsedCoordinates {
  const coordinates = roundCoordinates({ lat: first, lng: second });
  if (isInRange(coordinates)) return { status: 'valid', coordinates };
  const swapped = { lat: coordinates.lng, lng: coordinates.lat };
  return isInRange(swapped)
    ? { status: 'reversed', coordinates: swapped }
    : { status: 'out_of_range' };
}

function matchPair(text: string, patterns: RegExp[]): ParsedCoordinates | undefined {
  const [, first, second] = patterns.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  if (!first || !second) return undefined;
  return classifyPair(Number(first.replace(',', '.')), Number(second.replace(',', '.')));
}

// Only for text with a minute mark: the library reads `10.45, 106.30` as degrees and minutes.
function parseDegreesAndMinutes(text: string): ParsedCoordinates {
  try {
    const { decimalLatitude, decimalLongitude } = convert(text, DECIMAL_PLACES);
    return classifyPair(decimalLatitude, decimalLongitude);
  } catch {
    return { status: 'invalid' };
  }
}

/** Reads coordinates as people type them, or copy them from a map app. */
export function parseCoordinates(input: string): ParsedCoordinates {
  const text = input.trim().replace(/\s+/g, ' ');
  if (SHORT_LINK_PATTERN.test(text)) return { status: 'short_link' };
  if (LINK_PATTERN.test(text)) {
    const link = text.replace(/%2C/gi, ',').replaceAll('%20', ' ');
    return matchPair(link, LINK_PATTERNS) ?? { status: 'link_without_coordinates' };
  }

  // A map app in Vietnamese writes north and east as B (Bắc) and Đ (Đông).
  const pair = text.replace('B', 'N').replace('Đ', 'E');
  if (/° ?[\d.,]+ ?['′’]/.test(pair)) return parseDegreesAndMinutes(pair);
  return matchPair(pair, PAIR_PATTERNS) ?? { status: 'invalid' };
}
