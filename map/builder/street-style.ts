import {
  CenteredTextSymbolizer,
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import {
  createAreaRule,
  matchKinds,
  REGULAR_FONT,
  SEMIBOLD_FONT,
  TILE_COLORS,
  type TileStyle,
} from './tile-style';

interface RoadClass {
  filter: Filter;
  minZoom: number;
  labelMinZoom: number;
  widthAtZoom15: number;
  color: string;
  casingColor: string;
}

/** From the least to the most important. */
const ROAD_CLASSES: RoadClass[] = [
  {
    filter: (_zoom, { props }) => props.kind === 'minor_road' && props.kind_detail === 'service',
    minZoom: 15,
    labelMinZoom: 16,
    widthAtZoom15: 1.5,
    color: TILE_COLORS.road,
    casingColor: TILE_COLORS.roadCasing,
  },
  {
    filter: (_zoom, { props }) => props.kind === 'minor_road' && props.kind_detail !== 'service',
    minZoom: 14,
    labelMinZoom: 15,
    widthAtZoom15: 3,
    color: TILE_COLORS.road,
    casingColor: TILE_COLORS.roadCasing,
  },
  {
    filter: matchKinds('major_road'),
    minZoom: 11,
    labelMinZoom: 14,
    widthAtZoom15: 6,
    color: TILE_COLORS.road,
    casingColor: TILE_COLORS.roadCasing,
  },
  {
    filter: (_zoom, { props }) =>
      ['motorway', 'trunk', 'primary'].includes(String(props.kind_detail)),
    minZoom: 11,
    labelMinZoom: 13,
    widthAtZoom15: 7,
    color: TILE_COLORS.trunkRoad,
    casingColor: TILE_COLORS.trunkRoadCasing,
  },
];

function createRoadRule(road: RoadClass, color: string, extraWidth: number): PaintRule {
  return {
    dataLayer: 'roads',
    filter: road.filter,
    minzoom: road.minZoom,
    symbolizer: new LineSymbolizer({
      color,
      width: zoom => road.widthAtZoom15 * 1.5 ** (zoom - 15) + extraWidth,
      lineCap: 'round',
      lineJoin: 'round',
    }),
  };
}

function createRoadNameRule(road: RoadClass): LabelRule {
  return {
    dataLayer: 'roads',
    filter: road.filter,
    minzoom: road.labelMinZoom,
    symbolizer: new LineLabelSymbolizer({
      font: `10px ${REGULAR_FONT}`,
      fill: TILE_COLORS.cityText,
      stroke: TILE_COLORS.road,
      width: 3,
      position: LineLabelPlacement.Center,
    }),
  };
}

function createPlaceNameRule(kind: string, font: string, fill: string): LabelRule {
  const text = { font, fill, stroke: TILE_COLORS.ground, width: 1.5, maxLineChars: 30 };
  return {
    dataLayer: 'places',
    filter: (zoom, { props }) => props.kind === kind && zoom > Number(props.min_zoom),
    sort: (first, second) => Number(first.min_zoom) - Number(second.min_zoom),
    symbolizer: new Padding(8, new CenteredTextSymbolizer(text)),
  };
}

/** For the Protomaps Basemap schema, version 4. Borders are left to the overview. */
export const STREET_STYLE: TileStyle = {
  backgroundColor: TILE_COLORS.water,
  paintRules: [
    createAreaRule('earth', TILE_COLORS.ground),
    createAreaRule(
      'landuse',
      TILE_COLORS.park,
      matchKinds('park', 'forest', 'wood', 'golf_course'),
    ),
    createAreaRule('landuse', TILE_COLORS.industrial, matchKinds('industrial', 'aerodrome')),
    createAreaRule(
      'water',
      TILE_COLORS.water,
      (_zoom, { geomType }) => geomType === GeomType.Polygon,
    ),
    {
      dataLayer: 'water',
      filter: matchKinds('river', 'canal'),
      symbolizer: new LineSymbolizer({ color: TILE_COLORS.water, width: 1.5 }),
    },
    { ...createAreaRule('buildings', TILE_COLORS.building), minzoom: 15 },
    {
      dataLayer: 'roads',
      filter: matchKinds('rail'),
      symbolizer: new LineSymbolizer({ color: TILE_COLORS.railway, width: 1, dash: [4, 2] }),
    },
    ...ROAD_CLASSES.map(road => createRoadRule(road, road.casingColor, 1.2)),
    ...ROAD_CLASSES.map(road => createRoadRule(road, road.color, 0)),
  ],
  labelRules: [
    createPlaceNameRule('locality', `12px ${SEMIBOLD_FONT}`, TILE_COLORS.cityText),
    ...ROAD_CLASSES.toReversed().map(createRoadNameRule),
    createPlaceNameRule('macrohood', `10px ${SEMIBOLD_FONT}`, TILE_COLORS.provinceText),
  ],
};
