import { expect, it } from 'vitest';
import { toSafeFileName } from './toSafeFileName';

it('replaces path and URL delimiters', () => {
  expect(toSafeFileName('../Müller A/B #2 100%.pdf')).toBe(
    '..-Müller-A-B-2-100-.pdf',
  );
});

it('fits a long name into 255 bytes and keeps its extension', () => {
  const fileName = toSafeFileName(`${'🏢'.repeat(200)}.pdf`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^🏢+\.pdf$/u);
});
