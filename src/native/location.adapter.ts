import BackgroundGeolocation, {
  DesiredAccuracy,
  LogLevel,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import type { LocationReader, Position } from '../core/services/location';
import { rejectAfterTimeout } from './reject-after-timeout';

/** Single foreground reads only: the library tracks, stores and sends nothing. */
const GEOLOCATION_CONFIG: Config = {
  reset: true,
  geolocation: {
    locationAuthorizationRequest: 'WhenInUse',
    desiredAccuracy: DesiredAccuracy.High,
    disableLocationAuthorizationAlert: true,
  },
  activity: { disableMotionActivityUpdates: true },
  persistence: {
    persistMode: PersistMode.None,
    maxRecordsToPersist: 0,
    disableProviderChangeRecord: true,
  },
  app: { stopOnTerminate: true, startOnBoot: false, enableHeadless: false },
  http: { autoSync: false },
  logger: { debug: false, logLevel: LogLevel.Off },
};

const SAMPLE_COUNT = 3;
const SUFFICIENT_ACCURACY_M = 50;
const MAX_CACHED_FIX_AGE_MS = 5000;
/** At its own timeout the library answers with its best fix, which needs time to arrive. */
const RESPONSE_MARGIN_MS = 2000;

let readyResult: Promise<unknown> | undefined;

/** The library allows one successful `ready()` call per launch. */
function waitUntilReady(): Promise<unknown> {
  readyResult ??= BackgroundGeolocation.ready(GEOLOCATION_CONFIG).catch((error: unknown) => {
    readyResult = undefined;
    throw error;
  });
  return readyResult;
}

async function requestPosition(timeoutMs: number): Promise<Position> {
  await waitUntilReady();
  const { coords, mock, timestamp } = await BackgroundGeolocation.getCurrentPosition({
    // In seconds, and Android reads it as an integer.
    timeout: Math.max(1, Math.floor(timeoutMs / 1000)),
    samples: SAMPLE_COUNT,
    desiredAccuracy: SUFFICIENT_ACCURACY_M,
    maximumAge: MAX_CACHED_FIX_AGE_MS,
    persist: false,
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mock ?? false,
    timestampMs: new Date(timestamp).getTime(),
  };
}

export async function isLocationServiceEnabled(): Promise<boolean> {
  await waitUntilReady();
  return (await BackgroundGeolocation.getProviderState()).enabled;
}

export const locationReader: LocationReader = {
  readPosition: timeoutMs =>
    rejectAfterTimeout(requestPosition(timeoutMs), timeoutMs + RESPONSE_MARGIN_MS, 'readPosition'),
};
