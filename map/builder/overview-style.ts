import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  GroupSymbolizer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  type LabelRule,
  type TextSymbolizerOptions,
} from 'protomaps-leaflet';
import {
  createAreaRule,
  matchKinds,
  REGULAR_FONT,
  SEMIBOLD_FONT,
  TILE_COLORS,
  type TileStyle,
} from './tile-style';

/** GSHHG's `level` of an island in a lake. */
const LAKE_ISLAND_LEVEL = 3;
const HALO = { stroke: TILE_COLORS.ground, width: 1.5 };

/** The data ranks a town by `min_zoom`, the zoom from which it is shown. */
function createTownRule(ranks: number[], dotRadius: number, font: string, fill: string): LabelRule {
  const dot = new CircleSymbolizer({ radius: dotRadius, fill });
  const offsetX = dotRadius + 2;
  const name = new OffsetTextSymbolizer({ ...HALO, font, fill, offsetX, maxLineChars: 30 });
  return {
    dataLayer: 'places',
    filter: (zoom, { props }) =>
      props.kind === 'locality' &&
      ranks.includes(Number(props.min_zoom)) &&
      zoom >= Number(props.min_zoom),
    symbolizer: new GroupSymbolizer([dot, name]),
  };
}

function createAreaNameRule(kind: string, text: TextSymbolizerOptions): LabelRule {
  return {
    dataLayer: 'places',
    filter: (zoom, { props }) =>
      props.kind === kind &&
      zoom >= Number(props.min_zoom ?? 0) &&
      zoom <= Number(props.max_zoom ?? Infinity),
    symbolizer: new CenteredTextSymbolizer({ maxLineChars: 30, ...text }),
  };
}

export const OVERVIEW_STYLE: TileStyle = {
  backgroundColor: TILE_COLORS.foreignGround,
  paintRules: [
    // The country includes its territorial water, so the sea is drawn over it.
    createAreaRule('country', TILE_COLORS.ground),
    {
      dataLayer: 'boundaries',
      minzoom: 5,
      filter: matchKinds('region'),
      symbolizer: new LineSymbolizer({
        color: TILE_COLORS.provinceBorder,
        width: zoom => (zoom < 7 ? 0.5 : 1),
      }),
    },
    {
      dataLayer: 'boundaries',
      filter: matchKinds('country'),
      symbolizer: new LineSymbolizer({
        color: TILE_COLORS.nationalBorder,
        width: zoom => (zoom < 7 ? 1 : 1.5),
        lineJoin: 'round',
      }),
    },
    createAreaRule('sea', TILE_COLORS.water),
    createAreaRule('islands', TILE_COLORS.foreignGround, (_zoom, { props }) => !props.isVietnam),
    createAreaRule('islands', TILE_COLORS.ground, (_zoom, { props }) => props.isVietnam === true),
    createAreaRule('lakes', TILE_COLORS.water),
    createAreaRule(
      'lakes',
      TILE_COLORS.ground,
      (_zoom, { props }) => props.level === LAKE_ISLAND_LEVEL,
    ),
    {
      dataLayer: 'rivers',
      minzoom: 6,
      symbolizer: new LineSymbolizer({
        color: TILE_COLORS.water,
        width: zoom => (zoom - 4) * 0.3,
        lineJoin: 'round',
      }),
    },
    {
      dataLayer: 'islets',
      symbolizer: new CircleSymbolizer({
        radius: zoom => zoom / 4,
        fill: TILE_COLORS.ground,
        stroke: TILE_COLORS.seaText,
        width: 0.6,
      }),
    },
  ],
  labelRules: [
    createAreaNameRule('archipelago', {
      font: `11px ${SEMIBOLD_FONT}`,
      fill: TILE_COLORS.islandText,
    }),
    createTownRule([4], 3.5, `13px ${SEMIBOLD_FONT}`, TILE_COLORS.cityText),
    createTownRule([5, 7], 2.5, `12px ${SEMIBOLD_FONT}`, TILE_COLORS.cityText),
    {
      ...createAreaNameRule('sea', {
        font: `12px ${REGULAR_FONT}`,
        fill: TILE_COLORS.seaText,
        letterSpacing: 2,
      }),
      maxzoom: 6,
    },
    {
      ...createAreaNameRule('country', {
        font: `10px ${SEMIBOLD_FONT}`,
        fill: TILE_COLORS.countryText,
        letterSpacing: 1,
      }),
      maxzoom: 6,
    },
    {
      ...createAreaNameRule('region', {
        ...HALO,
        font: `10px ${SEMIBOLD_FONT}`,
        fill: TILE_COLORS.provinceText,
        letterSpacing: 1,
        textTransform: 'uppercase',
      }),
      minzoom: 7,
    },
    createTownRule([8], 1.8, `11px ${REGULAR_FONT}`, TILE_COLORS.townText),
    {
      ...createAreaNameRule('airport', {
        ...HALO,
        font: `10px ${REGULAR_FONT}`,
        fill: TILE_COLORS.seaText,
      }),
      minzoom: 10,
    },
    createTownRule([9, 10], 1.8, `11px ${REGULAR_FONT}`, TILE_COLORS.townText),
  ],
};
