import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes our server instead of the default address', () => {
  createNetwork('https://api.test');
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%s and isInternetReachable=%s give isOnline=%s',
  (isConnected, isInternetReachable, isOnline) => {
    NetInfo.addEventListener.mockImplementation(emitState =>
      emitState({ isConnected, isInternetReachable }),
    );
    const listener = jest.fn();
    createNetwork('https://api.test').subscribe(listener);
    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);
