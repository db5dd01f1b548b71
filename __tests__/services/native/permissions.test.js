import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { requestPermission } from '../../../src/services/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('on %s, the %s needs %s', async (platform, name, permission) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await requestPermission(name);
  expect(request).toHaveBeenLastCalledWith(permission);
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'blocked'],
  ['denied', 'denied'],
  ['unavailable', 'denied'],
])('maps the result %s to %s', async (result, expected) => {
  request.mockResolvedValue(result);
  expect(await requestPermission('camera')).toBe(expected);
});
