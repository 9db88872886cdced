import XIcon from 'lucide-react-native/icons/x';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getSound} from '../../../../domain/sounds/catalogue';
import type {Layer} from '../../../../domain/sounds/types';
import {useAppDispatch} from '../../../../hooks/useStore';
import {layerRemoved, layerVolumeChanged} from '../../../../redux/slices/playbackSlice';
import {colors} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import Slider from '../../../UI/Slider';
import Text from '../../../UI/Text';
import SoundCover from '../SoundCover';
import {styles} from './styles';

type Props = {layer: Layer};

function MixerLayerRow({layer}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {title} = getSound(layer.soundId);
  const percentage = Math.round(layer.volume * 100);

  return (
    <View style={styles.row}>
      <SoundCover layers={[layer]} size={58} />
      <View style={styles.control}>
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" isTabular>
            {t('sounds.mixer.percentage', {percentage})}
          </Text>
        </View>
        <Slider
          label={t('sounds.mixer.volume', {title})}
          percentage={percentage}
          onChange={value => dispatch(layerVolumeChanged({...layer, volume: value / 100}))}
        />
      </View>
      <IconButton
        variant="plain"
        icon={XIcon}
        iconColor={colors.textSecondary}
        label={t('sounds.mixer.remove', {title})}
        onPress={() => dispatch(layerRemoved(layer.soundId))}
      />
    </View>
  );
}

export default memo(MixerLayerRow);
