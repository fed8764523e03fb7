// React Native's URL class accepts nearly any text, so it cannot validate.
const SERVER_URL_PATTERN =
  /^(https?:\/\/)?([^\s/?#@:]+(?::\d+)?)((?:\/[^\s/?#]+)*?)(?:\/app(?:[/?#]\S*)?)?\/*$/i;

/**
 * Returns the API's base URL for a typed address, or null. The scheme defaults
 * to https, and the browser app's address from an invitation is accepted.
 */
export function normalizeServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}
