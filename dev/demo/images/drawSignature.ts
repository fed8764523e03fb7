import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';

const POINTS_PER_LETTER = 28;
const BASELINE_Y = 190;
const SLANT = 0.3;

/** Positive heights rise above the baseline. */
function getLoopHeight(letter: string): number {
  if (/\p{Lu}/u.test(letter)) {
    return 130;
  }
  if (/[bdfhklt]/.test(letter)) {
    return 88;
  }
  return /[gjpqy]/.test(letter) ? -70 : 26 + (letter.charCodeAt(0) % 4) * 6;
}

/** Traces one loop for each letter, as a hurried hand does. */
function traceWord(word: string, startX: number, letterWidth: number): string {
  const points = [...word].flatMap((letter, letterIndex) => {
    const height = getLoopHeight(letter);
    const loopWidth = Math.abs(height) * (letter.charCodeAt(0) % 3) * 0.09 + 5;
    return range(POINTS_PER_LETTER).map(pointIndex => {
      const progress = pointIndex / POINTS_PER_LETTER;
      const angle = progress * 2 * Math.PI;
      const rise = (height * (1 - Math.cos(angle))) / 2;
      const x =
        startX +
        (letterIndex + progress) * letterWidth +
        loopWidth * Math.sin(angle) +
        rise * SLANT;
      return `${x.toFixed(1)},${(BASELINE_Y - rise).toFixed(1)}`;
    });
  });
  return `M${points.join(' ')}q14,-1 24,-12`;
}

/** Resolves to a PNG. The same name always gives the same image. */
export const drawSignature = memoize((signerName: string): Promise<Buffer> => {
  const letterWidth = 480 / signerName.length;
  const strokes = [...signerName.matchAll(/\S+/g)].map(match =>
    traceWord(match[0], 60 + match.index * letterWidth, letterWidth),
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="640" height="300">
      <rect width="640" height="300" fill="white"/>
      <path d="${strokes.join('')}M120,232q220,-26 450,-12" transform="rotate(-4 320 150)" fill="none"
        stroke="#111" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return sharp(Buffer.from(svg)).toColourspace('b-w').png().toBuffer();
});
