import {StackActions, useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../constants/routes';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useHideToastOnMount} from '../../../hooks/useHideToastOnMount';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectBabies} from '../../../redux/selectors/babySelectors';
import {settingsChanged} from '../../../redux/slices/settingsSlice';
import BabyRow from '../../Features/Babies/BabyRow';
import Button from '../../UI/Button';
import ListCard from '../../UI/ListCard';
import BottomSheet from '../BottomSheet';

export default function BabySwitcherSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();
  const babies = useAppSelector(selectBabies);
  const activeBaby = useActiveBaby();
  // An Undo that outlived the switch would change the diary of a baby that is not shown.
  useHideToastOnMount();

  function selectBaby(activeBabyId: string): void {
    // A plain dispatch, so that the other baby's diary can be read when the disk is full.
    dispatch(settingsChanged({activeBabyId}));
    closeSheet();
  }

  function openProfile(babyId: string | null): void {
    navigation.dispatch(StackActions.replace(routes.BABY_PROFILE, {babyId}));
  }

  return (
    <BottomSheet
      title={t('babies.switcher.title', {count: babies.length})}
      footer={
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('babies.switcher.add')}
          onPress={() => openProfile(null)}
        />
      }>
      <ListCard>
        {babies.map(baby => (
          <BabyRow
            key={baby.id}
            baby={baby}
            isActive={baby.id === activeBaby.id}
            onSelect={() => selectBaby(baby.id)}
            onEdit={() => openProfile(baby.id)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
