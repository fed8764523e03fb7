import {
  type Coordinates,
  latitudeSchema,
  longitudeSchema,
} from '@spruceline/contract';

const NUMBER = '\\d{1,3}(?:[.,]\\d+)?';
const LINK_NUMBER = '(-?\\d{1,3}\\.\\d+)';

// In order of precision: a link's marker precedes the centre of its map.
const DECIMAL_PATTERNS = [
  `^\\(?([+-]?${NUMBER})°?(?:\\s*[;/]\\s*|,?\\s+)([+-]?${NUMBER})°?\\)?$`,
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `(?:^|[@=:/(])${LINK_NUMBER}(?:[,/]|%2C)${LINK_NUMBER}`,
].map(pattern => new RegExp(pattern, 'i'));

const ANGLE = `(${NUMBER})\\s*°?\\s*(?:(${NUMBER})\\s*['′’]\\s*)?(?:(${NUMBER})\\s*["″”]\\s*)?`;
// "O" is not accepted: it means east in German and west in Spanish.
const COMPASS_PATTERN = new RegExp(
  `^${ANGLE}([NS])[\\s,;]*${ANGLE}([EW])$`,
  'i',
);

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds, hemisphere = '']: (
  string | undefined
)[]): number {
  const angle =
    parseNumber(degrees) +
    parseNumber(minutes) / 60 +
    parseNumber(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function findCoordinates(text: string): Coordinates | null {
  const compassMatch = COMPASS_PATTERN.exec(text);
  if (compassMatch) {
    return {
      lat: parseAngle(compassMatch.slice(1, 5)),
      lng: parseAngle(compassMatch.slice(5)),
    };
  }
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match
    ? { lat: parseNumber(match[1]), lng: parseNumber(match[2]) }
    : null;
}

/** Reads decimal degrees, degrees with a compass letter, or a map link. Returns null otherwise. */
export function parsePosition(text: string): Coordinates | null {
  const position = findCoordinates(text.trim().replaceAll('−', '-'));
  const isValid =
    latitudeSchema.safeParse(position?.lat).success &&
    longitudeSchema.safeParse(position?.lng).success;
  return isValid ? position : null;
}
