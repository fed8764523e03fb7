import type { Language } from '@spruceline/contract';

/** Each namespace and language is a chunk of its own. Metro requires literal import paths. */
export const CATALOGUES = {
  common: {
    en: () => import('./common/en.json'),
    de: () => import('./common/de.json'),
    es: () => import('./common/es.json'),
  },
  problems: {
    en: () => import('./problems/en'),
    de: () => import('./problems/de'),
    es: () => import('./problems/es'),
  },
  auth: {
    en: () => import('./auth/en.json'),
    de: () => import('./auth/de.json'),
    es: () => import('./auth/es.json'),
  },
  account: {
    en: () => import('./account/en.json'),
    de: () => import('./account/de.json'),
    es: () => import('./account/es.json'),
  },
  workers: {
    en: () => import('./workers/en.json'),
    de: () => import('./workers/de.json'),
    es: () => import('./workers/es.json'),
  },
  cleaner: {
    en: () => import('./cleaner/en.json'),
    de: () => import('./cleaner/de.json'),
    es: () => import('./cleaner/es.json'),
  },
  sync: {
    en: () => import('./sync/en.json'),
    de: () => import('./sync/de.json'),
    es: () => import('./sync/es.json'),
  },
  portal: {
    en: () => import('./portal/en.json'),
    de: () => import('./portal/de.json'),
    es: () => import('./portal/es.json'),
  },
  report: {
    en: () => import('./report/en.json'),
    de: () => import('./report/de.json'),
    es: () => import('./report/es.json'),
  },
  records: {
    en: () => import('./records/en.json'),
    de: () => import('./records/de.json'),
    es: () => import('./records/es.json'),
  },
  planning: {
    en: () => import('./planning/en.json'),
    de: () => import('./planning/de.json'),
    es: () => import('./planning/es.json'),
  },
  office: {
    en: () => import('./office/en.json'),
    de: () => import('./office/de.json'),
    es: () => import('./office/es.json'),
  },
  reports: {
    en: () => import('./reports/en.json'),
    de: () => import('./reports/de.json'),
    es: () => import('./reports/es.json'),
  },
} satisfies Record<
  string,
  Record<Language, () => Promise<{ default: object }>>
>;

export type Namespace = keyof typeof CATALOGUES;

export const BASE_NAMESPACES: Namespace[] = ['common', 'problems'];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      [Name in Namespace]: Awaited<
        ReturnType<(typeof CATALOGUES)[Name]['en']>
      >['default'];
    };
  }
}
