import {fileTypeFromBuffer} from 'file-type';
import type {Sharp} from 'sharp';
import {Refusal} from '../refusal';

const MAX_MEGAPIXELS = 64;
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const badImage = (): Refusal =>
  new Refusal('BAD_IMAGE', 'The file is not a readable JPEG or PNG image.');

/**
 * Draws an image anew, upright, so that nothing hidden in it (its location
 * above all) survives. `shape` resizes it and picks the format.
 */
export async function cleanImage(
  bytes: Buffer,
  shape: (image: Sharp) => Sharp,
): Promise<Buffer> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!type || !IMAGE_TYPES.includes(type.mime)) {
    throw badImage();
  }
  // Loaded on first use, and with no cache, to keep an API process small.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  try {
    const image = sharp(bytes, {
      limitInputPixels: MAX_MEGAPIXELS * 1e6,
      failOn: 'error',
    });
    return await shape(image.autoOrient()).toBuffer();
  } catch (error) {
    throw /pixel limit/.test((error as Error).message)
      ? new Refusal(
          'IMAGE_TOO_LARGE',
          `An image may have up to ${MAX_MEGAPIXELS} megapixels.`,
          {megapixels: MAX_MEGAPIXELS},
        )
      : badImage();
  }
}
