import type { Coordinates } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tileset } from '../../../core/services/map-view';
import { AppText } from '../../../shared/components/app-text.component';
import { Button } from '../../../shared/components/button.component';
import { Column, Row } from '../../../shared/components/layout.component';
import { Notice } from '../../../shared/components/notice.component';
import { formatCoordinates, useFormatters } from '../../../shared/formatters';
import { sizes, spacing } from '../../../shared/theme';
import { buildPickedFeature } from '../map-features';
import { fitAreas, fitRegion } from '../map-geometry';
import { roundCoordinates } from '../parse-coordinates';
import { hasStreetTiles } from '../tile-coverage';
import { BaseMap } from './base-map.component';
import { MapButton } from './map-controls.component';
import { MapPanel } from './map-panel.component';

interface CoordinatePickerProps {
  value: Coordinates | null;
  radiusM: number;
  onChange: (coordinates: Coordinates) => void;
  /** Where the map opens while there is no `value`. The default is the whole country. */
  nearbyCoordinates?: Coordinates;
}

/** A map on which a tap places a stop. It fills its parent. */
export function CoordinatePicker({
  value,
  radiusM,
  onChange,
  nearbyCoordinates,
}: CoordinatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const focusPoint = value ?? nearbyCoordinates;
  const [cameraBounds, setCameraBounds] = useState(fitRegion(focusPoint ? [focusPoint] : []));
  const [tilesets, setTilesets] = useState<Tileset[]>([]);
  const isOverviewOnly = !focusPoint || !hasStreetTiles(tilesets, focusPoint);

  return (
    <Column isFlexible>
      <BaseMap
        cameraBounds={cameraBounds}
        onCameraChange={setCameraBounds}
        features={value ? [buildPickedFeature(value, radiusM, t)] : []}
        onPress={coordinates => onChange(roundCoordinates(coordinates))}
        onTilesetsLoad={setTilesets}
        buttons={
          value && (
            <MapButton
              icon="expand-outline"
              label={t('map.showRegion')}
              onPress={() => setCameraBounds(fitRegion([value]))}
            />
          )
        }
      />
      <MapPanel>
        <Row style={styles.summary}>
          <Column isFlexible aria-live="polite">
            <AppText variant="rowTitle">
              {value ? formatCoordinates(value) : t('map.tapToPlace')}
            </AppText>
            <AppText variant="detail" color="muted">
              {t('map.pickedRadius', { radius: formatDistance(radiusM) })}
            </AppText>
          </Column>
          {value && (
            <Button
              label={t('map.showRadius')}
              variant="soft"
              isCompact
              onPress={() => setCameraBounds(fitAreas([{ ...value, radiusM }]))}
            />
          )}
        </Row>
        {isOverviewOnly && (
          <Notice
            tone="warning"
            icon="information-circle-outline"
            title={t('map.overviewOnlyTitle')}
            message={t('map.overviewOnlyMessage')}
          />
        )}
      </MapPanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, marginTop: spacing.md },
});
