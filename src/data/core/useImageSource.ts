import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ImageHandle } from '../../device/Device';
import { useUserContext } from './clientContexts';
import { useConnection } from './useConnection';

export interface ImageSourceState {
  /** `absent`: the image is neither on the server nor on this device. */
  status: 'absent' | 'loading' | 'ready' | 'failed';
  source: ImageHandle['source'] | null;
}

function useLocalPath(targetId: string | undefined): string | undefined {
  const { outbox, uploads } = useUserContext();
  const attachedPath = useStore(
    outbox.store,
    ({ items }) =>
      items.find(
        ({ attachment }) => attachment && attachment.targetId === targetId,
      )?.attachment?.localPath,
  );
  const uploadPath = useStore(
    uploads.store,
    ({ items }) =>
      items.find(upload => upload.targetId === targetId)?.localPath,
  );
  return attachedPath ?? uploadPath;
}

/**
 * Opens the image at the API path `url`. While `url` is null, opens the unsent
 * file of the signature or irregularity `targetId`, if this device has it.
 */
export function useImageSource(
  url: string | null,
  targetId?: string,
): ImageSourceState {
  const { api, device } = useUserContext();
  const localPath = useLocalPath(targetId);
  const path = url ?? localPath;
  const isRemote = url !== null;
  const isLive = useConnection().status === 'live';
  const [result, setResult] = useState<ImageSourceState & { path: string }>();
  const [attempt, setAttempt] = useState({ isLive, count: 0 });

  if (attempt.isLive !== isLive) {
    const shouldRetry = isLive && result?.status === 'failed';
    setAttempt({ isLive, count: attempt.count + (shouldRetry ? 1 : 0) });
  }

  useEffect(() => {
    if (path === undefined) {
      return undefined;
    }
    let isCurrent = true;
    const opening = (
      isRemote
        ? device.files.openRemoteImage(api.getRemoteFile(path))
        : device.files.openLocalImage(path)
    ).catch(() => null);
    void opening.then(handle => {
      if (isCurrent) {
        const status = handle ? 'ready' : 'failed';
        setResult({ path, status, source: handle?.source ?? null });
      }
    });
    return () => {
      isCurrent = false;
      void opening.then(handle => handle?.release());
    };
  }, [api, device, path, isRemote, attempt.count]);

  if (path === undefined) {
    return { status: 'absent', source: null };
  }
  return result?.path === path ? result : { status: 'loading', source: null };
}
