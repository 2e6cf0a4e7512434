import { computeDistanceM } from '@kilopost/domain';
import type { LocationReader } from '../../../src/core/services/location';
import type { PositionPreset } from '../phone-settings';
import { usePhoneSettings } from '../phone-settings.store';
import { selectCurrentStop } from './current-stop';
import { readStoredOrders } from './stored-orders';

const FIX_DELAY_MS = 400;
const METRES_PER_LATITUDE_DEGREE = computeDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
/** The centre of Ho Chi Minh City, for a user who has no open order. */
const DEFAULT_COORDINATES = { lat: 10.7769, lng: 106.7009 };

const FIX_BY_PRESET: Record<PositionPreset, { distanceM: number; accuracyM: number } | null> = {
  at_stop: { distanceM: 15, accuracyM: 8 },
  near_stop: { distanceM: 120, accuracyM: 10 },
  far_from_stop: { distanceM: 800, accuracyM: 10 },
  poor_accuracy: { distanceM: 60, accuracyM: 180 },
  mocked: { distanceM: 0, accuracyM: 5 },
  no_fix: null,
};

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

export const locationReader: LocationReader = {
  readPosition: async timeoutMs => {
    const { position: preset } = usePhoneSettings.getState();
    const fix = FIX_BY_PRESET[preset];
    await waitForDuration(fix ? FIX_DELAY_MS : timeoutMs);
    if (!fix) throw new Error(`No position fix within timeoutMs ${timeoutMs}`);

    const stop = selectCurrentStop(await readStoredOrders(), document.body.innerText);
    const { lat, lng } = stop ?? DEFAULT_COORDINATES;
    return {
      lat: lat + fix.distanceM / METRES_PER_LATITUDE_DEGREE,
      lng,
      accuracyM: fix.accuracyM,
      isMocked: preset === 'mocked',
      timestampMs: Date.now(),
    };
  },
};
