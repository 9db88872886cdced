import CheckIcon from 'lucide-react-native/icons/check';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CryCheckResult} from '../../../../domain/cry/cryCheck';
import type {CryReason} from '../../../../domain/cry/types';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {
  selectHelpedReason,
  selectIsCryResultLogged,
} from '../../../../redux/selectors/crySelectors';
import {logCryResult, saveHelpedReason} from '../../../../redux/thunks/cryThunks';
import {colors} from '../../../../theme';
import Button from '../../../UI/Button';
import ChipGroup from '../../../UI/ChipGroup';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {result: CryCheckResult};

const ANSWER_ORDER: CryReason[] = ['hunger', 'tired', 'discomfort', 'colic', 'attention'];

/** "What helped?" and "Log as diary note". */
export default function ResultActions({result}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveTask();
  const helpedReason = useAppSelector(state => selectHelpedReason(state, result));
  const isLogged = useAppSelector(state => selectIsCryResultLogged(state, result));
  const options = ANSWER_ORDER.map(reason => ({value: reason, label: t(`cry.helped.${reason}`)}));
  useAnnouncement(isLogged ? t('cry.result.logged') : null);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="title3">
        {t('cry.helpedTitle')}
      </Text>
      <ChipGroup
        label={t('cry.helpedTitle')}
        options={options}
        value={helpedReason}
        onChange={reason => runSave(() => dispatch(saveHelpedReason(result, reason)))}
      />
      {isLogged ? (
        <View style={[styles.logButton, styles.logged]}>
          <CheckIcon size={20} color={colors.success} />
          <Text variant="label">{t('cry.result.logged')}</Text>
        </View>
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon={NotebookPenIcon}
          label={t('cry.result.log')}
          onPress={() => runSave(() => dispatch(logCryResult(result)))}
          style={styles.logButton}
        />
      )}
    </View>
  );
}
