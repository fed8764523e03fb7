import { LIMITS, type UploadKind } from '@spruceline/contract';
import sharp from 'sharp';
import { ProblemError } from '../../http/ProblemError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS = 1600;

function throwInvalidImage(cause?: unknown): never {
  throw new ProblemError('invalid_image', { cause });
}

/** Detects the format from `bytes`. The result is upright, opaque and without metadata. */
export async function normalizeImage(
  bytes: Buffer,
  kind: UploadKind,
): Promise<{ content: Buffer; contentType: string }> {
  if (bytes.length === 0) {
    throwInvalidImage();
  }
  // Some phone cameras write JPEGs that decode correctly but with a warning.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image
    .metadata()
    .catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwInvalidImage();
  }
  if (width * height > LIMITS.imagePixels) {
    throw new ProblemError('image_too_large');
  }
  const outputFormat = kind === 'signature' ? 'png' : 'jpeg';
  const content = await image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toFormat(outputFormat)
    .toBuffer()
    .catch(throwInvalidImage);
  return { content, contentType: `image/${outputFormat}` };
}
