import { v4 as createUuid } from 'uuid';

/** Photos are scaled down until their longer edge has at most this many pixels. */
export const PHOTO_MAX_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

export function createImageFileName(extension: 'jpg' | 'png'): string {
  return `${createUuid()}.${extension}`;
}

export function getImageMimeType(fileName: string): string {
  return fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
}
