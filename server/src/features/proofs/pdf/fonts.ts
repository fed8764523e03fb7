import { createRequire } from 'node:module';
import { Font } from '@react-pdf/renderer';
import { cloneDeepWith, without } from 'es-toolkit';
import { createContext } from 'react';

const WEIGHT_NAMES = { 400: '400Regular', 600: '600SemiBold' };

/** In fallback order: each character takes the first family that has its glyph. */
const PACKAGE_BY_FAMILY = {
  Poppins: 'poppins',
  NotoSans: 'noto-sans',
  IBMPlexSansArabic: 'ibm-plex-sans-arabic',
  NotoSansSC: 'noto-sans-sc',
};

const FONT_FAMILIES = Object.keys(PACKAGE_BY_FAMILY);
/** Takes over 20 MB, so it is loaded only for a document that needs it. */
const LAZY_FAMILY = 'NotoSansSC';
const PRELOADED_FAMILIES = without(FONT_FAMILIES, LAZY_FAMILY);

export const FontFamiliesContext = createContext(FONT_FAMILIES);

const MAX_UNBROKEN_LENGTH = 32;
const MISSING_GLYPH_MARK = '□';
const NON_ASCII_CHARACTER = /[^ -~]/gu;

interface PrintableData<Data> {
  data: Data;
  /** The families that the text of `data` needs. */
  fontFamilies: string[];
}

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
}
await Promise.all(
  PRELOADED_FAMILIES.map(fontFamily => Font.load({ fontFamily })),
);

// The default hyphenates by English rules. Only Chinese and overlong words are split.
Font.registerHyphenationCallback(word =>
  word.length > MAX_UNBROKEN_LENGTH || /\p{Script=Han}/u.test(word)
    ? [...word]
    : [word],
);

function toPrintableCharacter(
  character: string,
  fontFamilies: string[],
): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const hasGlyph = fontFamilies.some(fontFamily =>
    Font.getFont({ fontFamily }).data?.hasGlyphForCodePoint(codePoint),
  );
  if (hasGlyph) {
    return character;
  }
  return /\p{Default_Ignorable_Code_Point}/u.test(character)
    ? ''
    : MISSING_GLYPH_MARK;
}

function toPrintableText<Data>(
  data: Data,
  fontFamilies: string[],
): PrintableData<Data> & { hasMissingGlyph: boolean } {
  let hasMissingGlyph = false;
  const printableData = cloneDeepWith(data, (value: unknown) => {
    if (typeof value !== 'string') {
      return undefined;
    }
    const text = value
      .normalize()
      .replace(/\s+/g, ' ')
      .replace(NON_ASCII_CHARACTER, character =>
        toPrintableCharacter(character, fontFamilies),
      );
    hasMissingGlyph ||= text.includes(MISSING_GLYPH_MARK);
    return text;
  });
  return { data: printableData, fontFamilies, hasMissingGlyph };
}

/**
 * Marks each character that no font has, which react-pdf would draw as unrelated
 * letters, and joins lines, so that no unbreakable block outgrows its page.
 */
export async function prepareText<Data>(
  data: Data,
): Promise<PrintableData<Data>> {
  const result = toPrintableText(data, PRELOADED_FAMILIES);
  if (!result.hasMissingGlyph) {
    return result;
  }
  await Font.load({ fontFamily: LAZY_FAMILY });
  return toPrintableText(data, FONT_FAMILIES);
}
