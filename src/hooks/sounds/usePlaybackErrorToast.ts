import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {joinLayerTitles} from '../../domain/sounds/catalogue';
import {selectIsInForeground} from '../../redux/selectors/appSelectors';
import {failureReported} from '../../redux/slices/playbackSlice';
import {useShowToast} from '../useShowToast';
import {useAppDispatch, useAppSelector} from '../useStore';

/** Names the sounds that failed to play. A failure in the background is shown on return. */
export function usePlaybackErrorToast(): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const failedLayers = useAppSelector(state => state.playback.failedLayers);
  const isInForeground = useAppSelector(selectIsInForeground);

  useEffect(() => {
    if (isInForeground && failedLayers.length > 0) {
      const message = t('sounds.playError', {titles: joinLayerTitles(failedLayers)});
      showToast({message, tone: 'danger'});
      dispatch(failureReported());
    }
  }, [dispatch, failedLayers, isInForeground, showToast, t]);
}
