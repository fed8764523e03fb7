import { Platform } from 'react-native';
import type { Svg } from 'react-native-svg';

/** iOS takes the size in points and applies the screen's scale itself. */
const EXPORT_SCALE = Platform.OS === 'ios' ? 1 : 2;

/** `toDataURL` never calls back once the view is unmounted. */
const EXPORT_TIMEOUT_MS = 10_000;

/** Resolves to base64 without a data URL prefix. */
export function exportPng(
  svg: Svg | null,
  width: number,
  height: number,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectExport = (): void =>
      reject(new Error('Svg.toDataURL returned no image.'));
    const timer = setTimeout(rejectExport, EXPORT_TIMEOUT_MS);
    svg?.toDataURL(
      base64 => {
        clearTimeout(timer);
        if (base64) {
          resolve(base64);
        } else {
          rejectExport();
        }
      },
      {
        width: Math.floor(width * EXPORT_SCALE),
        height: Math.floor(height * EXPORT_SCALE),
      },
    );
  });
}
