import {useNavigation} from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {usePlaybackToggle} from '../../../../hooks/sounds/usePlaybackToggle';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectCurrentMix, selectLayers} from '../../../../redux/selectors/soundSelectors';
import Button from '../../../UI/Button';
import {styles} from './styles';

export default function MixerActions(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const layers = useAppSelector(selectLayers);
  const isSaved = useAppSelector(selectCurrentMix) !== undefined;
  const {isPlaying, togglePlayback} = usePlaybackToggle(layers);

  if (layers.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={BookmarkIcon}
        isIconFilled={isSaved}
        label={t(isSaved ? 'sounds.mixer.saved' : 'sounds.mixes.save')}
        onPress={() => navigation.navigate(routes.MIXES)}
        style={styles.button}
      />
      <Button
        icon={isPlaying ? PauseIcon : PlayIcon}
        isIconFilled
        label={t(isPlaying ? 'sounds.pause' : 'sounds.play')}
        onPress={togglePlayback}
        style={styles.button}
      />
    </View>
  );
}
