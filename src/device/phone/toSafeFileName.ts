/** File systems allow 255 bytes, and a UTF-8 character takes up to 4. */
const MAX_CHARACTER_COUNT = 63;

/** Replaces path and URL delimiters. Truncates the start to keep the extension. */
export function toSafeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-')];
  return characters.slice(-MAX_CHARACTER_COUNT).join('');
}
