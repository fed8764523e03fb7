import { expect, it, vi } from 'vitest';
import { createPhoneConnectivity } from './phoneConnectivity';

function setUpConnectivity() {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn() };
  const connectivity = createPhoneConnectivity(netInfo);
  const [emitState] = netInfo.addEventListener.mock.lastCall;
  return { netInfo, connectivity, emitState };
}

it('disables the reachability probe before subscribing', () => {
  const { netInfo } = setUpConnectivity();
  const [{ reachabilityShouldRun }] = netInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
  expect(netInfo.configure).toHaveBeenCalledBefore(netInfo.addEventListener);
});

it('treats an unknown link state as online', () => {
  const { connectivity, emitState } = setUpConnectivity();
  emitState({ isConnected: null, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});

it('notifies listeners once for each change', () => {
  const { connectivity, emitState } = setUpConnectivity();
  const listener = vi.fn();
  connectivity.onChange(listener);
  for (const isConnected of [true, false, false, true]) {
    emitState({ isConnected });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
