import VolumeIcon from 'lucide-react-native/icons/volume-1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import asleepArt from '../../../../assets/svg/illustration-asleep.svg';
import {MAX_LAYER_COUNT} from '../../../../domain/sounds/mixing';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectLayers} from '../../../../redux/selectors/soundSelectors';
import {colors} from '../../../../theme';
import Divider from '../../../UI/Divider';
import EmptyState from '../../../UI/EmptyState';
import IconCaption from '../../../UI/IconCaption';
import MixerLayerRow from '../MixerLayerRow';
import SleepTimerPicker from '../SleepTimerPicker';
import {styles} from './styles';

/** The layers, the timer and the hearing advice. The parent sets the gap between them. */
export default function MixerControls(): ReactElement {
  const {t} = useTranslation();
  const layers = useAppSelector(selectLayers);

  if (layers.length === 0) {
    return (
      <EmptyState
        illustration={asleepArt}
        title={t('sounds.mixer.emptyTitle')}
        body={t('sounds.mixer.emptyBody', {count: MAX_LAYER_COUNT})}
      />
    );
  }

  return (
    <>
      <View style={styles.layers}>
        {layers.map(layer => (
          <MixerLayerRow key={layer.soundId} layer={layer} />
        ))}
      </View>
      <Divider />
      <SleepTimerPicker />
      <IconCaption
        icon={VolumeIcon}
        iconColor={colors.textSecondary}
        text={t('sounds.mixer.hearingAdvice')}
      />
    </>
  );
}
