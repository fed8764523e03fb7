// Control and format characters, and those that a file system or URI reserves.
const UNSAFE_CHARACTERS = /[\p{C}\s<>:"/\\|?*%#]+/gu;

// At up to 4 bytes a character, this stays under the usual limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;

/** Builds a file name that is valid on every platform from users' text. */
export function toSafeFileName(baseName: string, extension: string): string {
  const characters = Array.from(baseName.replace(UNSAFE_CHARACTERS, ' '));
  const safeBaseName = characters
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${safeBaseName || 'Spruceline'}.${extension}`;
}
