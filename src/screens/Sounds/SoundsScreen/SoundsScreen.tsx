import {useNavigation} from '@react-navigation/native';
import ListMusicIcon from 'lucide-react-native/icons/list-music';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import MixerPane from '../../../components/Features/Sounds/MixerPane';
import SoundCatalogue from '../../../components/Features/Sounds/SoundCatalogue';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import SplitView from '../../../components/Layout/SplitView';
import Button from '../../../components/UI/Button';
import {routes} from '../../../constants/routes';
import {useLayout} from '../../../hooks/useLayout';
import {styles} from './styles';

export default function SoundsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTwoPane} = useLayout();

  const mixesButton = (
    <Button
      variant="secondary"
      isCompact
      icon={ListMusicIcon}
      label={t('sounds.mixes.title')}
      onPress={() => navigation.navigate(routes.MIXES)}
      style={styles.mixesButton}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('sounds.title')} trailing={mixesButton} />}
      isScrollable={false}
      isWide={isTwoPane}>
      {isTwoPane ? (
        <SplitView left={<SoundCatalogue />} right={<MixerPane />} hasDivider={false} />
      ) : (
        <SoundCatalogue />
      )}
    </Screen>
  );
}
