import {hasPremiumLayer} from '../../domain/sounds/catalogue';
import {areLayersEqual} from '../../domain/sounds/mixes';
import type {Layer} from '../../domain/sounds/types';
import {playbackPaused} from '../../redux/slices/playbackSlice';
import {playLayers} from '../../redux/thunks/playbackThunks';
import {usePremiumGate} from '../premium/usePremiumGate';
import {useAppDispatch, useAppSelector} from '../useStore';

export type PlaybackToggle = {isPlaying: boolean; isLocked: boolean; togglePlayback: () => void};

/** Plays or pauses `layers`. Locked layers open the paywall, unless they are only paused. */
export function usePlaybackToggle(layers: Layer[]): PlaybackToggle {
  const dispatch = useAppDispatch();
  const gate = usePremiumGate();
  const status = useAppSelector(({playback}) =>
    areLayersEqual(playback.layers, layers) ? playback.status : 'stopped',
  );
  const feature = {
    type: 'sound',
    premium: status === 'stopped' && hasPremiumLayer(layers),
  } as const;

  function togglePlayback(): void {
    if (status === 'playing') {
      dispatch(playbackPaused());
    } else if (gate.requestAccess(feature)) {
      dispatch(playLayers(layers));
    }
  }

  return {isPlaying: status === 'playing', isLocked: gate.isLocked(feature), togglePlayback};
}
