import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityService, lifecycleService } from './deviceState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes reachability on the API instead of a third party', () => {
  createConnectivityService('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  { isConnected: true, isInternetReachable: true, isOnline: true },
  { isConnected: null, isInternetReachable: null, isOnline: true },
  { isConnected: true, isInternetReachable: false, isOnline: false },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])(
  'maps connected $isConnected and reachable $isInternetReachable to online $isOnline',
  ({ isOnline, ...state }) => {
    const listener = jest.fn();
    createConnectivityService('https://api.example.com').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

test('reports only transitions to and from the background', () => {
  const listener = jest.fn();
  lifecycleService.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
