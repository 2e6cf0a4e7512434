import { Linking } from 'react-native';
import * as library from 'react-native-permissions';
import { androidPermissions, iosPermissions } from '../permissions.adapter';

const mockProviderState = { enabled: true };

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-background-geolocation', () => ({
  ready: async () => ({}),
  getProviderState: async () => mockProviderState,
  DesiredAccuracy: {},
  LogLevel: {},
  PersistMode: {},
}));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const mockedLibrary = jest.mocked(library);

beforeEach(() => {
  jest.clearAllMocks();
  mockProviderState.enabled = true;
});

describe.each([
  { platform: 'android', permissions: androidPermissions },
  { platform: 'ios', permissions: iosPermissions },
])('on $platform', ({ platform, permissions }) => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)('maps the checked camera status %s to %s', async (status, expectedAccess) => {
    mockedLibrary.check.mockResolvedValue(status);

    await expect(permissions.checkCameraAccess()).resolves.toBe(expectedAccess);
    expect(library.check).toHaveBeenCalledWith(`${platform}.permission.CAMERA`);
  });

  it('maps a refused camera request to denied', async () => {
    mockedLibrary.request.mockResolvedValue('denied');

    await expect(permissions.requestCameraAccess()).resolves.toBe('denied');
    expect(library.request).toHaveBeenCalledWith(`${platform}.permission.CAMERA`);
  });

  it.each(['checkLocationAccess', 'requestLocationAccess'] as const)(
    '%s reports that location services are off',
    async methodName => {
      mockProviderState.enabled = false;

      await expect(permissions[methodName]()).resolves.toBe('services_off');
    },
  );
});

describe('Android location', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
  ] as const)('maps checked fine %s and coarse %s to %s', async (fine, coarse, expectedAccess) => {
    mockedLibrary.checkMultiple.mockResolvedValue({
      [FINE_LOCATION]: fine,
      [COARSE_LOCATION]: coarse,
    });

    await expect(androidPermissions.checkLocationAccess()).resolves.toBe(expectedAccess);
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
  ] as const)(
    'maps requested fine %s and coarse %s to %s',
    async (fine, coarse, expectedAccess) => {
      mockedLibrary.requestMultiple.mockResolvedValue({
        [FINE_LOCATION]: fine,
        [COARSE_LOCATION]: coarse,
      });

      await expect(androidPermissions.requestLocationAccess()).resolves.toBe(expectedAccess);
      expect(library.requestMultiple).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
    },
  );

  it("opens the system's location switch", async () => {
    await androidPermissions.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('iOS location', () => {
  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ] as const)('maps %s accuracy to %s', async (accuracy, expectedAccess) => {
    mockedLibrary.check.mockResolvedValue('granted');
    mockedLibrary.checkLocationAccuracy.mockResolvedValue(accuracy);

    await expect(iosPermissions.checkLocationAccess()).resolves.toBe(expectedAccess);
  });

  it('is requestable before the first prompt, when the accuracy check would reject', async () => {
    mockedLibrary.check.mockResolvedValue('denied');
    mockedLibrary.checkLocationAccuracy.mockRejectedValue(new Error('not requested yet'));

    await expect(iosPermissions.checkLocationAccess()).resolves.toBe('requestable');
  });

  it('requests when-in-use access and then full accuracy', async () => {
    mockedLibrary.request.mockResolvedValue('granted');
    mockedLibrary.requestLocationAccuracy.mockResolvedValue('full');

    await expect(iosPermissions.requestLocationAccess()).resolves.toBe('granted');
    expect(mockedLibrary.request.mock.calls).toEqual([['ios.permission.LOCATION_WHEN_IN_USE']]);
    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'CheckIn' });
  });

  it('maps a refused request to denied', async () => {
    mockedLibrary.request.mockResolvedValue('blocked');

    await expect(iosPermissions.requestLocationAccess()).resolves.toBe('denied');
  });

  it('stays approximate when iOS declines to show the accuracy prompt', async () => {
    mockedLibrary.request.mockResolvedValue('granted');
    mockedLibrary.requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorDomain error 18'));

    await expect(iosPermissions.requestLocationAccess()).resolves.toBe('approximate');
  });
});
