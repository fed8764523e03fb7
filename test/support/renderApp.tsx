import type { Session } from '@spruceline/contract';
import { renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App, type AppProps } from '../../src/App';
import { AccountStorage } from '../../src/store/AccountStorage';
import { createMemoryDevice, type MemoryDevice } from './createMemoryDevice';
import { StubServer, type StubRoutes } from './StubServer';

/** The first screen of a run waits for its modules to be compiled. */
const FIRST_SCREEN_TIMEOUT_MS = 150_000;

export interface RenderOptions extends Partial<AppProps> {
  /** Omit it to start signed out. */
  session?: Session;
  /** The screen to open, relative to /app/. */
  path?: string;
  routes?: StubRoutes;
  device?: MemoryDevice;
}

/** Renders the real App on an in-memory Device, and waits for the first screen. */
export async function renderApp({
  session,
  path = '',
  routes,
  device = createMemoryDevice(),
  serverUrl = 'https://spruceline.test',
  ...appProps
}: RenderOptions = {}) {
  const server = new StubServer({
    ...(session && { 'GET /auth/session': session }),
    ...routes,
  });
  if (session) {
    await new AccountStorage(device).saveCredentials({
      serverUrl,
      accessToken: 'abcdef',
      session,
    });
  }
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`${serverUrl}/app/${path}`);
  await renderAsync(
    <App serverUrl={serverUrl} device={device} {...appProps} />,
  );
  await screen.findAllByRole(
    'button',
    {},
    { timeout: FIRST_SCREEN_TIMEOUT_MS },
  );
  return { device, server };
}
