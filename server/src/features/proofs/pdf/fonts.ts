import { createRequire } from 'node:module';
import { Font } from '@react-pdf/renderer';
import { cloneDeepWith } from 'es-toolkit';

const WEIGHT_NAMES = { 400: '400Regular', 600: '600SemiBold' };

/** In fallback order: each character takes the first family that has its glyph. */
const PACKAGE_BY_FAMILY = {
  Poppins: 'poppins',
  NotoSans: 'noto-sans',
  IBMPlexSansArabic: 'ibm-plex-sans-arabic',
  NotoSansSC: 'noto-sans-sc',
};

export const FONT_FAMILIES = Object.keys(PACKAGE_BY_FAMILY);

const MAX_UNBROKEN_LENGTH = 32;
const MISSING_GLYPH_MARK = '□';
const NON_ASCII_CHARACTER = /[^ -~]/gu;

const { resolve: resolveFile } = createRequire(import.meta.url);

for (const [family, packageName] of Object.entries(PACKAGE_BY_FAMILY)) {
  Font.register({
    family,
    fonts: Object.entries(WEIGHT_NAMES).map(([weight, weightName]) => ({
      fontWeight: Number(weight),
      src: resolveFile(
        `@expo-google-fonts/${packageName}/${weightName}/${family}_${weightName}.ttf`,
      ),
    })),
  });
  await Font.load({ fontFamily: family });
}

// The default hyphenates by English rules. Only Chinese and overlong words are split.
Font.registerHyphenationCallback(word =>
  word.length > MAX_UNBROKEN_LENGTH || /\p{Script=Han}/u.test(word)
    ? [...word]
    : [word],
);

function toPrintableCharacter(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const hasGlyph = FONT_FAMILIES.some(fontFamily =>
    Font.getFont({ fontFamily }).data?.hasGlyphForCodePoint(codePoint),
  );
  if (hasGlyph) {
    return character;
  }
  return /\p{Default_Ignorable_Code_Point}/u.test(character)
    ? ''
    : MISSING_GLYPH_MARK;
}

/**
 * Marks each character that no font has, which react-pdf would draw as unrelated
 * letters, and joins lines, so that no unbreakable block outgrows its page.
 */
export function toPrintableText<Data>(data: Data): Data {
  return cloneDeepWith(data, (value: unknown) =>
    typeof value === 'string'
      ? value
          .normalize()
          .replace(/\s+/g, ' ')
          .replace(NON_ASCII_CHARACTER, toPrintableCharacter)
      : undefined,
  );
}
