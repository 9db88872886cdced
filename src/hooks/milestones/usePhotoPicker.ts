import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {deleteOrphanedPhotos} from '../../redux/thunks/milestoneThunks';
import type {PhotoSource} from '../../services/photos/types';
import {useAppDispatch} from '../useStore';

export type PhotoPicker = {
  isPicking: boolean;
  error: 'permissionDenied' | 'cameraUnavailable' | 'failed' | null;
  pickPhoto: (source: PhotoSource) => void;
};

/** Picks photos for an editor. Unmounting deletes every photo that no saved record refers to. */
export function usePhotoPicker(onPicked: (fileName: string) => void): PhotoPicker {
  const {photos} = useServices();
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<PhotoPicker['error']>(null);
  const pendingPickRef = useRef<Promise<void> | null>(null);

  useEffect(
    () => () => {
      // A pending pick stores its photo after the editor has closed.
      Promise.resolve(pendingPickRef.current).then(() => dispatch(deleteOrphanedPhotos()));
    },
    [dispatch],
  );

  async function openPicker(source: PhotoSource): Promise<void> {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') {
      onPicked(result.fileName);
    } else if (result.status !== 'cancelled') {
      setError(result.status);
    }
  }

  function pickPhoto(source: PhotoSource): void {
    if (pendingPickRef.current) {
      return;
    }
    setIsPicking(true);
    setError(null);
    pendingPickRef.current = openPicker(source)
      .catch(() => setError('failed'))
      .finally(() => {
        pendingPickRef.current = null;
        setIsPicking(false);
      });
  }

  return {isPicking, error, pickPhoto};
}
