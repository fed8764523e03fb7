type NamePatterns = [name: string, pattern: RegExp][];

// Order matters: Edge also claims Chrome, and Chrome also claims Safari.
const BROWSERS: NamePatterns = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];

const OPERATING_SYSTEMS: NamePatterns = [
  ['Android', /Android/],
  ['iOS', /iPhone|iPad/],
  ['Windows', /Windows/],
  ['macOS', /Macintosh/],
  ['ChromeOS', /CrOS/],
  ['Linux', /Linux/],
];

function findName(
  patterns: NamePatterns,
  userAgent: string,
): string | undefined {
  return patterns.find(([, pattern]) => pattern.test(userAgent))?.[0];
}

export function describeBrowser(userAgent: string): string {
  const browser = findName(BROWSERS, userAgent) ?? 'Browser';
  const operatingSystem = findName(OPERATING_SYSTEMS, userAgent);
  return operatingSystem ? `${browser}, ${operatingSystem}` : browser;
}
