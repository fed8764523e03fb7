import { describe, expect, it, vi } from 'vitest';
import { createPhoneLocation } from './phoneLocation';

const POSITION = {
  coords: { latitude: 52.52, longitude: 13.4, accuracy: 12 },
  timestamp: 1_800_000_000_000,
};

function setUpLocation({ checked = 'granted', requested = 'granted' } = {}) {
  const geolocation = {
    setRNConfiguration: vi.fn(),
    watchPosition: vi.fn(() => 1000),
    clearWatch: vi.fn(),
  };
  const permission = {
    check: vi.fn(async () => checked),
    request: async () => requested,
  };
  return {
    geolocation,
    permission,
    location: createPhoneLocation(geolocation, permission),
    emitPosition: () => geolocation.watchPosition.mock.lastCall[0](POSITION),
  };
}

describe('location permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps the system status %s to %s', async (checked, expected) => {
    const { location } = setUpLocation({ checked });

    expect(await location.getPermission()).toBe(expected);
  });

  it('remembers a refusal that Android reports as requestable', async () => {
    const { location } = setUpLocation({
      checked: 'denied',
      requested: 'denied',
    });
    await location.requestPermission();

    expect(await location.getPermission()).toBe('denied');
  });

  it('detects a grant made in the system settings after a refusal', async () => {
    const { location, permission } = setUpLocation({
      checked: 'denied',
      requested: 'blocked',
    });
    await location.requestPermission();
    permission.check.mockResolvedValue('granted');

    expect(await location.getPermission()).toBe('granted');
  });
});

describe('position watch', () => {
  it('keeps the measurement time, so that a cached fix can expire', () => {
    const { location, emitPosition } = setUpLocation();
    const listener = vi.fn();
    location.watchPosition(listener);
    emitPosition();

    expect(listener).toHaveBeenCalledExactlyOnceWith({
      lat: 52.52,
      lng: 13.4,
      accuracy: 12,
      timestamp: POSITION.timestamp,
    });
  });

  it('shares one native watch until the last listener unsubscribes', () => {
    const { location, geolocation } = setUpLocation();
    const unsubscribeFirst = location.watchPosition(vi.fn());
    const unsubscribeSecond = location.watchPosition(vi.fn());

    unsubscribeFirst();
    expect(geolocation.watchPosition).toHaveBeenCalledOnce();
    expect(geolocation.clearWatch).not.toHaveBeenCalled();

    unsubscribeSecond();
    expect(geolocation.clearWatch).toHaveBeenCalledExactlyOnceWith(1000);
  });

  it('starts a new native watch after the previous one was cleared', () => {
    const { location, geolocation } = setUpLocation();
    const unsubscribe = location.watchPosition(vi.fn());
    unsubscribe();
    location.watchPosition(vi.fn());

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });
});
