import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { locator } from './location';

const fix = found => found({ coords: { latitude: 45.4642, longitude: 9.19, altitude: 120 } });

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('only a rounded cell leaves the adapter, from a recent, low-accuracy fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(fix);
  expect(await locator.getCell()).toEqual({ lat: 45.5, lon: 9.2 });
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
    timeout: 10_000,
    maximumAge: 300_000,
    enableHighAccuracy: false,
  });
  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('a refusal and a fix that never comes both end', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, failed) => failed({ code: 1 }));
  await expect(locator.getCell()).rejects.toMatchObject({ kind: 'denied' });
  jest.useFakeTimers();
  Geolocation.getCurrentPosition.mockImplementation(() => {});
  const outcome = locator.getCell().catch(error => error.kind);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe('timeout');
});

test('Android is asked once, for approximate location only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  Geolocation.getCurrentPosition.mockImplementation(fix);
  await expect(locator.getCell()).rejects.toMatchObject({ kind: 'denied' });
  await expect(locator.getCell()).rejects.toMatchObject({ kind: 'denied' });
  expect(request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);

  check.mockResolvedValue(true);
  expect(await locator.getCell()).toEqual({ lat: 45.5, lon: 9.2 });
  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});
