import { LIMITS } from '@spruceline/contract';
import { noop } from 'es-toolkit';
import { Unzip, UnzipInflate } from 'fflate';
import { SaxesParser } from 'saxes';
import { ProblemError } from '../../../../http/ProblemError';

// Deflate expands about a thousandfold at most, which bounds the output of one chunk.
const CHUNK_BYTES = 16 * 1024;

interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  parent?: XmlElement;
}

function inflateParts(
  bytes: Buffer,
  isSelected: (path: string) => boolean,
  onChunk: (chunk: Uint8Array) => void,
): void {
  const unzip = new Unzip(file => {
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      onChunk(chunk);
    };
    if (isSelected(file.name)) {
      file.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
}

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
export function assertUnpackedSize(bytes: Buffer): void {
  let unpackedBytes = 0;
  inflateParts(
    bytes,
    () => true,
    chunk => {
      unpackedBytes += chunk.length;
      if (unpackedBytes > LIMITS.importUnpackedBytes) {
        throw new ProblemError('import_too_large');
      }
    },
  );
}

/** Streams the XML part at `partPath`, and calls `onElement` at each closing tag. */
export function visitElements(
  bytes: Buffer,
  partPath: string | undefined,
  onElement: (element: XmlElement) => void,
): void {
  let current: XmlElement | undefined;
  const parser = new SaxesParser<{ xmlns: false }>();
  // Exporters write control characters that XML forbids and read-excel-file accepts.
  parser.on('error', noop);
  parser.on('opentag', ({ name, attributes }) => {
    current = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      text: '',
      parent: current,
    };
  });
  parser.on('text', text => {
    if (current) {
      current.text += text;
    }
  });
  parser.on('closetag', () => {
    if (current) {
      onElement(current);
      current = current.parent;
    }
  });
  const decoder = new TextDecoder();
  inflateParts(
    bytes,
    path => path === partPath,
    chunk => parser.write(decoder.decode(chunk, { stream: true })),
  );
}
