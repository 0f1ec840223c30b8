import { useState } from 'react';
import type { PhotoSource } from '../../domain/interfaces/Device';
import { useServices } from '../providers/contexts';
import { useRequest } from './useRequest';

interface PickPhotosResult {
  pickPhotos(source: PhotoSource, maxCount: number): void;
  isPicking: boolean;
  /** The source whose permission was refused at the last attempt. */
  deniedSource: PhotoSource | null;
}

export function usePickPhotos(onPicked: (uris: string[]) => void): PickPhotosResult {
  const { photos } = useServices();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const { runRequest, isRunning } = useRequest({ worksOffline: true });

  function pickPhotos(source: PhotoSource, maxCount: number): void {
    runRequest(async () => {
      const result = await photos.pickPhotos(source, maxCount);
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'picked') {
        onPicked(result.uris.slice(0, maxCount));
      }
    });
  }

  return { pickPhotos, isPicking: isRunning, deniedSource };
}
