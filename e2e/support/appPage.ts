import type { Browser, BrowserContext } from '@playwright/test';
import { pickBy } from 'es-toolkit';
import type { LaunchOptions } from '../../dev/browser/launchOptions';

export const VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 768, height: 1024 },
  wide: { width: 900, height: 700 },
  desktop: { width: 1360, height: 900 },
};

export interface AppOptions extends Pick<LaunchOptions, 'billing'> {
  /** Relative to /app/. */
  path?: string;
  viewport?: keyof typeof VIEWPORTS;
  /** Without a position, the browser refuses the location permission. */
  gps?: { lat: number; lng: number; accuracy?: number } | 'denied';
  hasTouch?: boolean;
  locale?: string;
  colorScheme?: 'light' | 'dark';
  /** The device's own zone. The default differs from every test company's. */
  timezoneId?: string;
  serverUrl?: string;
}

/** Appends uncaught errors, policy violations and requests to other hosts to `faults`. */
function collectFaults(
  context: BrowserContext,
  serverUrl: string,
  faults: string[],
) {
  function checkHost(url: string) {
    const { host } = new URL(url);
    if (host !== '' && host !== new URL(serverUrl).host) {
      faults.push(`Request to another host: ${url}`);
    }
  }
  context.on('request', request => checkHost(request.url()));
  context.on('page', page =>
    page.on('websocket', socket => checkHost(socket.url())),
  );
  context.on('weberror', webError =>
    faults.push(webError.error().stack || String(webError.error())),
  );
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      faults.push(message.text());
    }
  });
}

export async function createAppContext(
  browser: Browser,
  faults: string[],
  {
    viewport = 'phone',
    gps = 'denied',
    hasTouch,
    locale = 'en-GB',
    colorScheme = 'light',
    timezoneId = 'America/Denver',
    serverUrl = process.env.E2E_SERVER_URL!,
  }: AppOptions,
) {
  const context = await browser.newContext({
    baseURL: `${serverUrl}/app/`,
    viewport: VIEWPORTS[viewport],
    reducedMotion: 'reduce',
    hasTouch,
    locale,
    colorScheme,
    timezoneId,
  });
  collectFaults(context, serverUrl, faults);
  await context.grantPermissions(gps === 'denied' ? [] : ['geolocation']);
  if (gps !== 'denied') {
    const { lat: latitude, lng: longitude, accuracy = 10 } = gps;
    await context.setGeolocation({ latitude, longitude, accuracy });
  }
  return context;
}

export function addLaunchOptions(path: string, options: LaunchOptions) {
  const query = new URLSearchParams(pickBy(options, Boolean));
  return query.size === 0
    ? path
    : `${path}${path.includes('?') ? '&' : '?'}${query}`;
}
