const TEST_FILE = '\\.test\\.tsx?$';

const NATIVE_ONLY_PACKAGES = [
  '@dr\\.pogodin/react-native-fs',
  '@react-native-community/(geolocation|image-editor|netinfo)',
  '@rnmapbox/maps',
  'react-native-(get-random-values|image-picker|keychain|mmkv|permissions|share)',
];

function forbidImports(name, from, to) {
  const pathNot = [TEST_FILE, ...(from.pathNot ?? [])];
  return { name, severity: 'error', from: { ...from, pathNot }, to };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'product-imports-no-tooling',
      { path: '^(index\\.js|src/|web/|contract/|server/src/)' },
      { path: '^(dev|e2e|bench|test|scripts|server/test)/' },
    ),
    forbidImports(
      'contract-stands-alone',
      { path: '^contract/' },
      { path: '^(src|web|server)/' },
    ),
    forbidImports(
      'app-imports-no-server',
      { path: '^(index\\.js|src/|web/)' },
      { path: '^server/' },
    ),
    forbidImports(
      'server-imports-no-app',
      { path: '^server/src/' },
      { path: '^(src|web)/' },
    ),
    forbidImports(
      'screens-import-no-navigators',
      { path: '^src/screens/' },
      { path: '^src/navigation/' },
    ),
    forbidImports(
      'screens-use-data-hooks',
      { path: '^src/screens/' },
      { path: '^src/(sync|api)/' },
    ),
    forbidImports(
      'components-take-data-as-props',
      { path: '^src/components/' },
      { path: '^src/(navigation|screens|data|sync|api)/' },
    ),
    forbidImports(
      'data-imports-no-views',
      { path: '^src/data/' },
      { path: '^src/(navigation|screens|components)/' },
    ),
    forbidImports(
      'sync-imports-no-hooks',
      { path: '^src/sync/' },
      { path: '^src/(navigation|screens|components|data)/' },
    ),
    forbidImports(
      'stores-and-api-are-lowest',
      { path: '^src/(store|api)/' },
      { path: '^src/(navigation|screens|components|data|sync)/' },
    ),
    forbidImports(
      'native-packages-stay-in-phone-device',
      { path: '^(src|web)/', pathNot: ['^src/device/phone/'] },
      { path: NATIVE_ONLY_PACKAGES.map(name => `node_modules/${name}/`) },
    ),
    ...['phone', 'browser'].map(platform =>
      forbidImports(
        `only-entries-import-${platform}-device`,
        { path: '^src/', pathNot: [`^src/device/${platform}/`] },
        { path: `^src/device/${platform}/` },
      ),
    ),
    forbidImports(
      'features-import-no-socket-code',
      {
        path: '^server/src/features/',
        pathNot: ['^server/src/features/feed/'],
      },
      { path: '^server/src/features/feed/socket/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
