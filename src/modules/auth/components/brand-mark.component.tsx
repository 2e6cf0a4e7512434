import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../../shared/theme';

/** The app icon: a Vietnamese kilometre stone with a tick. */
export function BrandMark(): ReactElement {
  return (
    <Svg width={96} height={96} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={256} fill={colors.primary} />
      <Path d="M312 772V420a200 200 0 0 1 400 0v352z" fill={colors.inverse} />
      <Path d="M312 420a200 200 0 0 1 400 0z" fill={colors.brandRed} />
      <Path
        d="M420 596l66 66 122-136"
        fill="none"
        stroke={colors.primary}
        strokeWidth={52}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={252} y={756} width={520} height={52} rx={26} fill={colors.inverse} />
    </Svg>
  );
}
