import {
  createLogger,
  createServer,
  type Logger,
  mergeConfig,
  type Plugin,
} from 'vite';
import { createBaseConfig } from '../../web/viteBase.mjs';
import { PHONE_API_PATH } from '../controls';
import type { MailCatcher } from '../standIns/mailCatcher';
import { ControlChannel } from './ControlChannel';
import { PhoneLink } from './PhoneLink';
import { LOOPBACK_HOST } from './ports';

const FRONT_PAGE_PATH = 'dev/frontPage/index.html';
const APP_PAGE_PATH = 'dev/browser/index.html';

const pageRouter: Plugin = {
  name: 'page-router',
  configureServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      const [path = ''] = (request.url ?? '').split('?');
      const isNavigation = request.headers.accept?.includes('text/html');
      if (path === '/') {
        request.url = `/app/${FRONT_PAGE_PATH}`;
      } else if (
        /^\/app\/?$/.test(path) ||
        (isNavigation && path.startsWith('/app/'))
      ) {
        request.url = `/app/${APP_PAGE_PATH}`;
      }
      next();
    });
  },
};

/** Omits proxy errors, which every closed tab and every server restart cause. */
function createQuietLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!/proxy (socket )?error/.test(message)) {
        logger.error(message, options);
      }
    },
  };
}

/** Serves the front page at /, the app under /app/, and the API on every other path. */
export async function startWebServer(
  port: number,
  apiUrl: string,
  mailCatcher: MailCatcher,
): Promise<void> {
  const phoneLink = new PhoneLink();
  const vite = await createServer(
    mergeConfig(createBaseConfig('development'), {
      configFile: false,
      appType: 'mpa',
      customLogger: createQuietLogger(),
      plugins: [pageRouter],
      optimizeDeps: { entries: [FRONT_PAGE_PATH, APP_PAGE_PATH] },
      server: {
        host: LOOPBACK_HOST,
        port,
        strictPort: true,
        watch: { ignored: ['**/{android,ios,dist,screenshots}/**'] },
        proxy: {
          [PHONE_API_PATH]: phoneLink.createProxyOptions(apiUrl),
          '^/(?!app/)': { target: apiUrl, ws: true },
        },
      },
    }),
  );
  new ControlChannel(vite.ws, phoneLink, mailCatcher.mails, apiUrl).listen();
  await vite.listen();
}
