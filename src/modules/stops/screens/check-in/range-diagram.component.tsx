import type { CheckInMeasurement } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../../../shared/components/app-text.component';
import { useFormatters } from '../../../../shared/formatters';
import { colors, radii, spacing, tones, type Tone } from '../../../../shared/theme';

const WIDTH = 280;
const HEIGHT = 124;
const CIRCLE_RADIUS = 56;
const MAX_DRIVER_OFFSET = 204;
const LABEL_WIDTH = 64;
/** The driver is drawn to the right of the stop and slightly above it, whatever the bearing. */
const DRIVER_DIRECTION = { x: 0.985, y: -0.17 };

interface Point {
  x: number;
  y: number;
}

/** To scale inside the radius, and compressed outside it so that any distance fits. */
function computeDriverOffset(radiusM: number, { distanceM, inRange }: CheckInMeasurement): number {
  if (inRange) return CIRCLE_RADIUS * Math.min(distanceM / radiusM, 1);
  return MAX_DRIVER_OFFSET - (MAX_DRIVER_OFFSET - CIRCLE_RADIUS) * (radiusM / distanceM);
}

function Dot({ x, y, tone }: Point & { tone: Tone }): ReactElement {
  return <Circle cx={x} cy={y} r={9} fill={colors[tone]} stroke={colors.card} strokeWidth={3} />;
}

interface LabelProps extends Point {
  tone: Tone;
  text: string;
  /** For a label that can lie on the outline of the circle. */
  isFilled?: boolean;
}

function Label({ x, y, tone, text, isFilled = false }: LabelProps): ReactElement {
  return (
    <View style={[styles.labelArea, { left: x - LABEL_WIDTH / 2, top: y }]}>
      <AppText
        variant="detailStrong"
        color={isFilled ? 'inverse' : tone}
        allowFontScaling={false}
        style={isFilled && [styles.filledLabel, { backgroundColor: colors[tone] }]}
      >
        {text}
      </AppText>
    </View>
  );
}

interface RangeDiagramProps {
  radiusM: number;
  measurement: CheckInMeasurement;
}

/** Decorative: the text below it states the distance and whether it is in range. */
export function RangeDiagram({ radiusM, measurement }: RangeDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const offset = computeDriverOffset(radiusM, measurement);
  const stop = { x: (WIDTH - Math.max(offset - CIRCLE_RADIUS, 0)) / 2, y: HEIGHT / 2 };
  const driver = {
    x: stop.x + offset * DRIVER_DIRECTION.x,
    y: stop.y + offset * DRIVER_DIRECTION.y,
  };
  const tone = measurement.inRange ? 'success' : 'warning';

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle
          cx={stop.x}
          cy={stop.y}
          r={CIRCLE_RADIUS}
          fill={tones.primary.surface}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        <Line
          x1={stop.x}
          y1={stop.y}
          x2={driver.x}
          y2={driver.y}
          stroke={colors[tone]}
          strokeWidth={2}
          strokeDasharray="5 5"
        />
        <Dot {...stop} tone="primary" />
        <Circle cx={driver.x} cy={driver.y} r={17} fill={tones[tone].border} />
        <Dot {...driver} tone={tone} />
      </Svg>
      <Label x={stop.x} y={stop.y + 20} tone="primary" text={formatDistance(radiusM)} />
      <Label x={driver.x} y={driver.y - 32} tone={tone} text={t('stops.checkIn.you')} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  labelArea: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  filledLabel: { paddingHorizontal: spacing.sm, borderRadius: radii.pill },
});
