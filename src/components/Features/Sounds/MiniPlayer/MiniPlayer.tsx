import {useNavigation} from '@react-navigation/native';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {useLayout} from '../../../../hooks/useLayout';
import {usePlaybackErrorToast} from '../../../../hooks/sounds/usePlaybackErrorToast';
import {usePlaybackToggle} from '../../../../hooks/sounds/usePlaybackToggle';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectPlaybackTitle} from '../../../../redux/selectors/soundSelectors';
import {layersCleared} from '../../../../redux/slices/playbackSlice';
import IconButton from '../../../UI/IconButton';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import SoundCover from '../SoundCover';
import RemainingTime from './RemainingTime';
import {styles} from './styles';

/** Shown above the tab bar while the mixer has layers. It also reports playback errors. */
export default function MiniPlayer(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {isShortScreen} = useLayout();
  const {layers, status, deadlineMs} = useAppSelector(state => state.playback);
  const title = useAppSelector(selectPlaybackTitle);
  const {isPlaying, togglePlayback} = usePlaybackToggle(layers);
  usePlaybackErrorToast();

  if (layers.length === 0) {
    return null;
  }

  function openMixer(): void {
    navigation.navigate(routes.MIXER);
  }

  return (
    <View style={[styles.bar, isShortScreen && styles.compactBar]}>
      <Touchable
        accessibilityHint={t('sounds.miniPlayer.openMixer')}
        onPress={openMixer}
        style={styles.summary}>
        <SoundCover layers={layers} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('sounds.miniPlayer.soundCount', {count: layers.length})}
            {' · '}
            {isPlaying && deadlineMs !== null ? (
              <RemainingTime key={deadlineMs} deadlineMs={deadlineMs} />
            ) : (
              t(`sounds.miniPlayer.statuses.${status}`)
            )}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={isPlaying ? SlidersHorizontalIcon : XIcon}
        label={t(isPlaying ? 'sounds.miniPlayer.openMixer' : 'sounds.miniPlayer.close')}
        onPress={isPlaying ? openMixer : () => dispatch(layersCleared())}
      />
      <IconButton
        variant="primary"
        icon={isPlaying ? PauseIcon : PlayIcon}
        isIconFilled
        isDisabled={status === 'suspended'}
        label={t(isPlaying ? 'sounds.miniPlayer.pause' : 'sounds.miniPlayer.play')}
        onPress={togglePlayback}
      />
    </View>
  );
}
