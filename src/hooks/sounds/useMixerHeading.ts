import {useTranslation} from 'react-i18next';
import {MAX_LAYER_COUNT} from '../../domain/sounds/mixing';
import {selectCurrentMix, selectLayers} from '../../redux/selectors/soundSelectors';
import {useAppSelector} from '../useStore';

export function useMixerHeading(): {title: string; subtitle: string} {
  const {t} = useTranslation();
  const currentMix = useAppSelector(selectCurrentMix);
  const layerCount = useAppSelector(state => selectLayers(state).length);
  return {
    title: currentMix?.name ?? t('sounds.mixer.title'),
    subtitle: t('sounds.mixer.layerCount', {layerCount, maxCount: MAX_LAYER_COUNT}),
  };
}
