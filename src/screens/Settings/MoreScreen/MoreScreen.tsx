import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import BabyChip from '../../../components/Features/Babies/BabyChip';
import PremiumCard from '../../../components/Features/Premium/PremiumCard';
import DeleteAllRow from '../../../components/Features/Settings/DeleteAllRow';
import FeatureTiles from '../../../components/Features/Settings/FeatureTiles';
import SettingsMenu from '../../../components/Features/Settings/SettingsMenu';
import Columns from '../../../components/Layout/Columns';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import {useLayout} from '../../../hooks/useLayout';

export default function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const {isTwoPane} = useLayout();
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} trailing={<BabyChip />} />}
      isWide={isTwoPane}>
      <Columns
        left={
          <>
            <FeatureTiles />
            <PremiumCard />
          </>
        }
        right={
          <>
            <SettingsMenu />
            <DeleteAllRow />
          </>
        }
      />
    </Screen>
  );
}
