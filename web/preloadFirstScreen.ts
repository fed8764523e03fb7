import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import {
  BASE_NAMESPACES,
  CATALOGUES,
  type Namespace,
} from '../src/i18n/catalogues';
import { selectLanguage } from '../src/i18n/languages';
import { loadRole, ROLE_NAMESPACES } from '../src/navigation/chunks';
import { AccountStorage } from '../src/store/AccountStorage';
import { createAppearanceStore } from '../src/store/appearance';
import { findBrowserProblem } from './findBrowserProblem';

function preloadFirstScreen(): void {
  const device = createBrowserDevice();
  const role = new AccountStorage(device).readAccount()?.session.user.role;
  const { languageChoice } = createAppearanceStore(device.storage).getState();
  const language = selectLanguage(languageChoice, device.locale);
  const namespaces: Namespace[] = role ? ROLE_NAMESPACES[role] : ['auth'];

  // The app reports a failed download when it asks for the same chunk.
  void Promise.allSettled([
    role
      ? loadRole(role)
      : Promise.all([
          import('../src/navigation/GateNavigator'),
          import('../src/navigation/SignedOutGate'),
        ]),
    ...[...BASE_NAMESPACES, ...namespaces].map(namespace =>
      CATALOGUES[namespace][language](),
    ),
  ]);

  // The first formatter loads the locale data, which would delay the first render.
  new Intl.DateTimeFormat(language, { dateStyle: 'full' }).format();
}

// The entry imports this module first, so that the first screen's code and
// strings download while the browser is still starting React.
if (findBrowserProblem() === null) {
  preloadFirstScreen();
}
