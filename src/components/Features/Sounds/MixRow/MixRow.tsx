import LockIcon from 'lucide-react-native/icons/lock';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import TrashIcon from 'lucide-react-native/icons/trash';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinLayerTitles} from '../../../../domain/sounds/catalogue';
import {getPlayableLayers} from '../../../../domain/sounds/mixes';
import type {Mix} from '../../../../domain/sounds/types';
import {usePlaybackToggle} from '../../../../hooks/sounds/usePlaybackToggle';
import {colors} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import SoundCover from '../SoundCover';
import {styles} from './styles';

type Props = {mix: Mix; onRename: (mix: Mix) => void; onDelete: (mix: Mix) => void};

function MixRow({mix, onRename, onDelete}: Props): ReactElement {
  const {t} = useTranslation();
  const {name} = mix;
  const layers = getPlayableLayers(mix);
  const {isPlaying, isLocked, togglePlayback} = usePlaybackToggle(layers);
  const subtitle = joinLayerTitles(layers) || t('sounds.mixes.unavailable');
  const toggleLabel = t(isPlaying ? 'sounds.mixes.pause' : 'sounds.mixes.play', {name});
  const toggleIcon = isPlaying ? PauseIcon : PlayIcon;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('sounds.mixes.rename', {name, subtitle})}
        onPress={() => onRename(mix)}
        style={styles.summary}>
        <SoundCover layers={layers} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <View>
              <PencilIcon size={13} color={colors.textSecondary} />
            </View>
          </View>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={TrashIcon}
        iconColor={colors.textSecondary}
        label={t('sounds.mixes.delete', {name})}
        onPress={() => onDelete(mix)}
      />
      <IconButton
        variant={isPlaying ? 'primary' : 'secondary'}
        icon={isLocked ? LockIcon : toggleIcon}
        iconColor={isLocked ? colors.primary : undefined}
        isIconFilled={!isLocked}
        isDisabled={layers.length === 0}
        label={isLocked ? t('sounds.lockedLabel', {label: toggleLabel}) : toggleLabel}
        onPress={togglePlayback}
      />
    </View>
  );
}

export default memo(MixRow);
