import sharp from 'sharp';
import type { JobProof } from '../Proof';

// About 300 dpi at the printed size.
const MAX_EDGE_PIXELS = 900;

/** Keeps a report with many photos small enough to mail. */
export async function shrinkImages(
  images: JobProof['images'],
): Promise<JobProof['images']> {
  const shrunkImages: JobProof['images'] = {};
  for (const [id, content] of Object.entries(images)) {
    shrunkImages[id] = await sharp(content)
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toBuffer();
  }
  return shrunkImages;
}
