import { extractText } from 'unpdf';

/** Each run of white space in the result is one space. */
export async function readPdf(bytes: Buffer) {
  const { text } = await extractText(new Uint8Array(bytes));
  const pages = text.map(page => page.replace(/\s+/g, ' '));
  const images = bytes.toString('latin1').match(/\/Subtype \/Image/g) ?? [];
  return { pages, text: pages.join(' '), imageCount: images.length };
}
