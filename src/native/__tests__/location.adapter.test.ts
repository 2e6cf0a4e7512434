import type { LocationReader } from '../../core/services/location';

const mockGeolocation = { ready: jest.fn(), getCurrentPosition: jest.fn() };

jest.mock('react-native-background-geolocation', () => ({
  __esModule: true,
  default: mockGeolocation,
  DesiredAccuracy: { High: -1 },
  LogLevel: { Off: 0 },
  PersistMode: { None: 0 },
}));

const LIBRARY_LOCATION = {
  coords: { latitude: 10.76, longitude: 106.79, accuracy: 12 },
  timestamp: '2027-01-08T03:00:00.000Z',
};

let locationReader: LocationReader;

beforeEach(() => {
  jest.useFakeTimers();
  mockGeolocation.ready.mockReset().mockResolvedValue({});
  mockGeolocation.getCurrentPosition.mockReset().mockResolvedValue(LIBRARY_LOCATION);
  // The adapter remembers its ready() call for the lifetime of the module.
  jest.resetModules();
  ({ locationReader } = jest.requireActual('../location.adapter'));
});

it('configures the library for when-in-use access without a motion prompt or stored records', async () => {
  await locationReader.readPosition(20_000);

  expect(mockGeolocation.ready.mock.calls[0][0]).toMatchObject({
    geolocation: { locationAuthorizationRequest: 'WhenInUse' },
    activity: { disableMotionActivityUpdates: true },
    persistence: { persistMode: 0, maxRecordsToPersist: 0 },
  });
});

it('configures the library once for concurrent reads', async () => {
  await Promise.all([locationReader.readPosition(20_000), locationReader.readPosition(20_000)]);

  expect(mockGeolocation.ready).toHaveBeenCalledTimes(1);
});

it('configures the library again after a failed attempt', async () => {
  mockGeolocation.ready.mockRejectedValueOnce(new Error('ready failed'));
  await expect(locationReader.readPosition(20_000)).rejects.toThrow('ready failed');

  await expect(locationReader.readPosition(20_000)).resolves.toMatchObject({ lat: 10.76 });
});

it.each([
  [20_000, 20],
  [7900, 7],
  [300, 1],
])('passes a timeout of %i ms as %i whole seconds', async (timeoutMs, timeout) => {
  await locationReader.readPosition(timeoutMs);

  expect(mockGeolocation.getCurrentPosition).toHaveBeenCalledWith({
    timeout,
    samples: 3,
    desiredAccuracy: 50,
    maximumAge: 5000,
    persist: false,
  });
});

it.each(['2027-01-08T03:00:00.000Z', 1_799_377_200_000])(
  'converts a location with timestamp %s',
  async timestamp => {
    mockGeolocation.getCurrentPosition.mockResolvedValue({ ...LIBRARY_LOCATION, timestamp });

    await expect(locationReader.readPosition(20_000)).resolves.toEqual({
      lat: 10.76,
      lng: 106.79,
      accuracyM: 12,
      isMocked: false,
      timestampMs: 1_799_377_200_000,
    });
  },
);

it('flags a mocked location', async () => {
  mockGeolocation.getCurrentPosition.mockResolvedValue({ ...LIBRARY_LOCATION, mock: true });

  await expect(locationReader.readPosition(20_000)).resolves.toMatchObject({ isMocked: true });
});

it("rejects with the library's error", async () => {
  mockGeolocation.getCurrentPosition.mockRejectedValue(new Error('408'));

  await expect(locationReader.readPosition(20_000)).rejects.toThrow('408');
});

it('rejects 2 s after the timeout when the library never answers', async () => {
  mockGeolocation.getCurrentPosition.mockReturnValue(new Promise(() => undefined));

  const result = locationReader.readPosition(20_000);
  jest.advanceTimersByTime(22_000);

  await expect(result).rejects.toThrow('readPosition timed out after 22000 ms');
});
