import type { ReactNode } from 'react';
import {
  ZoomableImage,
  type ZoomableImageProps,
} from '../../components/ui/ZoomableImage';
import { useImageSource } from '../../data/core/useImageSource';

const PLACEHOLDERS = {
  absent: 'pending',
  loading: 'loading',
  ready: 'loading',
  failed: 'failed',
} as const;

interface Props extends Omit<ZoomableImageProps, 'source' | 'placeholder'> {
  /** Null while the upload is outstanding. */
  url: string | null;
  /** The signature or irregularity whose unsent file this device may hold. */
  targetId?: string;
}

export function ServerImage({
  url,
  targetId,
  ...imageProps
}: Props): ReactNode {
  const { status, source } = useImageSource(url, targetId);
  return (
    <ZoomableImage
      {...imageProps}
      source={source}
      placeholder={PLACEHOLDERS[status]}
    />
  );
}
