import type { Language } from '@spruceline/contract';
import { createInstance, type BackendModule, type i18n } from 'i18next';
import { BASE_NAMESPACES, CATALOGUES, type Namespace } from './catalogues';

const catalogueBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language, namespace, callback) {
    CATALOGUES[namespace as Namespace][language as Language]().then(
      catalogue => callback(null, catalogue.default),
      // `true` makes i18next retry the request.
      (error: Error) => callback(error, true),
    );
  },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(catalogueBackend);
  void instance.init({
    lng: language,
    // Every catalogue is complete, so a fallback would only add a download.
    fallbackLng: false,
    ns: [...BASE_NAMESPACES],
    defaultNS: 'common',
    initAsync: false,
    // React renders the result as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
