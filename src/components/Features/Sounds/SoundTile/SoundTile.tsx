import CheckIcon from 'lucide-react-native/icons/check';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasLayer, MAX_LAYER_COUNT} from '../../../../domain/sounds/mixing';
import type {Sound} from '../../../../domain/sounds/types';
import {usePremiumGate} from '../../../../hooks/premium/usePremiumGate';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectLayers} from '../../../../redux/selectors/soundSelectors';
import {layerRemoved} from '../../../../redux/slices/playbackSlice';
import {addSound} from '../../../../redux/thunks/playbackThunks';
import {colors} from '../../../../theme';
import Illustration from '../../../UI/Illustration';
import LockBadge from '../../../UI/LockBadge';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {COVERS} from '../covers';
import {styles} from './styles';

type Props = {sound: Sound};

/** Adds its sound to the mixer, or removes it. */
function SoundTile({sound}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const gate = usePremiumGate();
  const isSelected = useAppSelector(state => hasLayer(selectLayers(state), sound.id));
  const feature = {type: 'sound', premium: sound.premium} as const;
  const isLocked = !isSelected && gate.isLocked(feature);

  function toggleSound(): void {
    if (isSelected) {
      dispatch(layerRemoved(sound.id));
    } else if (gate.requestAccess(feature)) {
      const isAdded = dispatch(addSound(sound.id));
      if (!isAdded) {
        showToast({message: t('sounds.layerLimit', {count: MAX_LAYER_COUNT}), tone: 'info'});
      }
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isLocked ? t('sounds.lockedLabel', {label: sound.title}) : sound.title}
      onPress={toggleSound}
      style={styles.tile}>
      <View>
        <Illustration xml={COVERS[sound.style]} style={styles.cover} />
        {isSelected && <View style={styles.outline} />}
        <View style={styles.badge}>
          {isLocked && <LockBadge />}
          {isSelected && (
            <View style={styles.check}>
              <CheckIcon size={16} color={colors.onAccent} />
            </View>
          )}
        </View>
      </View>
      <Text
        variant="bodySmall"
        weight="semiBold"
        align="center"
        maxFontSizeMultiplier={1.7}
        style={styles.title}>
        {sound.title}
      </Text>
    </Touchable>
  );
}

export default memo(SoundTile);
