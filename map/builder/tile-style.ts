import { GlobalFonts } from '@napi-rs/canvas';
import { PolygonSymbolizer, type Filter, type LabelRule, type PaintRule } from 'protomaps-leaflet';
import { MAP_GROUND_COLOR } from '../../src/core/services/map-view';

export interface TileStyle {
  backgroundColor: string;
  /** From the bottom layer up. */
  paintRules: PaintRule[];
  /** Where two labels collide, the earlier rule wins. */
  labelRules: LabelRule[];
}

export const TILE_COLORS = {
  ground: MAP_GROUND_COLOR,
  foreignGround: '#E7E6E1',
  water: '#B5D7EC',
  park: '#DDEBD3',
  industrial: '#ECE9EA',
  building: '#EAE6DD',
  nationalBorder: '#A898AD',
  provinceBorder: '#D5CDD6',
  road: '#FFFFFF',
  roadCasing: '#D8D4CA',
  trunkRoad: '#FBE3A6',
  trunkRoadCasing: '#E3C078',
  railway: '#B4B9C0',
  cityText: '#26323F',
  townText: '#566070',
  provinceText: '#8A7492',
  countryText: '#7D7C76',
  seaText: '#3F7BA3',
  islandText: '#2F5570',
};

// The canvas does not choose between weights of one family, so each weight has its own alias.
export const REGULAR_FONT = 'TileRegular';
export const SEMIBOLD_FONT = 'TileSemiBold';

export function registerFonts(): void {
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf'),
    REGULAR_FONT,
  );
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/be-vietnam-pro/600SemiBold/BeVietnamPro_600SemiBold.ttf'),
    SEMIBOLD_FONT,
  );
}

export function matchKinds(...kinds: string[]): Filter {
  return (_zoom, { props }) => kinds.includes(String(props.kind));
}

export function createAreaRule(dataLayer: string, fill: string, filter?: Filter): PaintRule {
  return { dataLayer, filter, symbolizer: new PolygonSymbolizer({ fill }) };
}
