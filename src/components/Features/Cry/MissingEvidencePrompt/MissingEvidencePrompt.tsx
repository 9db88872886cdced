import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import type {CryCheckResult} from '../../../../domain/cry/cryCheck';
import type {ElapsedTime} from '../../../../domain/cry/ranking/types';
import {useElapsedTimes} from '../../../../hooks/cry/useElapsedTimes';
import {useAppDispatch} from '../../../../hooks/useStore';
import {refreshCryRanking} from '../../../../redux/thunks/cryThunks';
import Chip from '../../../UI/Chip';
import WakeTimeForm from '../../Sleep/WakeTimeForm';
import {styles} from './styles';

type Props = {result: CryCheckResult};

function isMissing({status}: ElapsedTime): boolean {
  return status === 'unlogged' || status === 'stale';
}

/** Offers to log the last feed and wake time, and ranks the cry again with them. */
export default function MissingEvidencePrompt({result}: Props): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {feed, sleep} = useElapsedTimes();
  const [isWakeFormOpen, setIsWakeFormOpen] = useState(false);

  function openFeedEditor(): void {
    navigation.navigate(routes.ENTRY_EDITOR, {type: 'feed'});
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      dispatch(refreshCryRanking(result));
    });
  }

  function handleWakeTimeSaved(): void {
    setIsWakeFormOpen(false);
    dispatch(refreshCryRanking(result));
  }

  if (isWakeFormOpen) {
    return <WakeTimeForm onSaved={handleWakeTimeSaved} />;
  }
  if (!isMissing(feed) && !isMissing(sleep)) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isMissing(feed) && <Chip label={t('cry.evidence.logFeed')} onPress={openFeedEditor} />}
      {isMissing(sleep) && (
        <Chip label={t('cry.evidence.logWakeTime')} onPress={() => setIsWakeFormOpen(true)} />
      )}
    </View>
  );
}
