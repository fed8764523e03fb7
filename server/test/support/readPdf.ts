import { range } from 'es-toolkit';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** Each run of white space in the result is one space. */
export async function readPdf(bytes: Uint8Array) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { text, totalPages } = await extractText(document);
  const pages = text.map(page => page.replace(/\s+/g, ' '));
  const images = await Promise.all(
    range(totalPages).map(index => extractImages(document, index + 1)),
  );
  return { pages, text: pages.join(' '), imageCount: images.flat().length };
}
