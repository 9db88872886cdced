import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EditableEntryType, ScreenProps} from '../../../constants/routes';
import {findLastEventTime} from '../../../domain/diary/recentEntries';
import type {EntriesByMonth} from '../../../domain/diary/types';
import type {Instant} from '../../../domain/time/types';
import {useDiaryOwnerName} from '../../../hooks/diary/useDiaryOwnerName';
import {useDiaryQuery} from '../../../hooks/diary/useDiaryQuery';
import {useHideToastOnMount} from '../../../hooks/useHideToastOnMount';
import {useLayout} from '../../../hooks/useLayout';
import {useNow} from '../../../hooks/useNow';
import {useReplaceWithEditor} from '../../../hooks/diary/useReplaceWithEditor';
import {useRunningTimers} from '../../../hooks/diary/useRunningTimers';
import {formatTimeAgo} from '../../../i18n/formatDiaryDates';
import {entryColors} from '../../../theme';
import EntryIcon from '../../Features/Diary/EntryIcon';
import OptionTile from '../../Features/Diary/OptionTile';
import FieldRow from '../../Layout/FieldRow';
import Text from '../../UI/Text';
import BottomSheet from '../BottomSheet';
import {styles} from './styles';

type TypeOption = {type: EditableEntryType; lastAt: Instant | null};

const TYPES: EditableEntryType[] = [
  'sleep',
  'feed',
  'diaper',
  'solids',
  'temperature',
  'weight',
  'medicine',
  'pumping',
];

function listTypeOptions(entriesByMonth: EntriesByMonth, babyId: string, now: Date): TypeOption[] {
  return TYPES.map(type => ({type, lastAt: findLastEventTime(entriesByMonth, babyId, type, now)}));
}

export default function AddEntrySheet({route}: ScreenProps<'AddEntry'>): ReactElement {
  const {t} = useTranslation();
  useHideToastOnMount();
  const now = useNow();
  const {isTwoPane} = useLayout();
  const ownerName = useDiaryOwnerName();
  const replaceWithEditor = useReplaceWithEditor();
  const {runningSleep, feedTimer} = useRunningTimers();
  const options = useDiaryQuery((entriesByMonth, babyId) =>
    listTypeOptions(entriesByMonth, babyId, now),
  );

  function getCaption({type, lastAt}: TypeOption): string {
    if ((type === 'sleep' && runningSleep) || (type === 'feed' && feedTimer)) {
      return t('diary.add.running');
    }
    return lastAt ? formatTimeAgo(lastAt, now) : t('diary.add.noneYet');
  }

  return (
    <BottomSheet title={t('diary.add.title')} subtitle={ownerName}>
      <FieldRow minCellWidth={isTwoPane ? 120 : 96}>
        {options.map(option => (
          <OptionTile
            key={option.type}
            label={t(`diary.types.${option.type}`)}
            caption={getCaption(option)}
            icon={
              <View style={[styles.halo, {backgroundColor: `${entryColors[option.type]}24`}]}>
                <EntryIcon type={option.type} size={52} />
              </View>
            }
            onPress={() => replaceWithEditor({type: option.type, date: route.params?.date})}
          />
        ))}
      </FieldRow>
      <Text variant="caption" color="textSecondary" align="center">
        {t('diary.add.footnote')}
      </Text>
    </BottomSheet>
  );
}
