import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BabyChip from '../../../components/Features/Babies/BabyChip';
import PremiumCard from '../../../components/Features/Premium/PremiumCard';
import DeleteAllRow from '../../../components/Features/Settings/DeleteAllRow';
import FeatureTiles from '../../../components/Features/Settings/FeatureTiles';
import SettingsMenu from '../../../components/Features/Settings/SettingsMenu';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import {useLayout} from '../../../hooks/useLayout';
import {styles} from './styles';

export default function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const {isTwoPane} = useLayout();
  const columnStyle = [styles.column, isTwoPane && styles.pane];
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} trailing={<BabyChip />} />}
      isWide={isTwoPane}
      contentStyle={isTwoPane && styles.panes}>
      <View style={columnStyle}>
        <FeatureTiles />
        <PremiumCard />
      </View>
      <View style={columnStyle}>
        <SettingsMenu />
        <DeleteAllRow />
      </View>
    </Screen>
  );
}
