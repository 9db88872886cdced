import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import ClockIcon from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findPreviousDose} from '../../../../../domain/diary/recentEntries';
import type {Instant} from '../../../../../domain/time/types';
import {useDiaryQuery} from '../../../../../hooks/diary/useDiaryQuery';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useNow} from '../../../../../hooks/useNow';
import {useTimeFormat} from '../../../../../hooks/useTimeFormat';
import {formatElapsedMinutes} from '../../../../../i18n/formatDiaryDates';
import {joinDetails} from '../../../../../i18n/formatEntry';
import Notice from '../../../../UI/Notice';
import Text from '../../../../UI/Text';
import NameField from '../NameField';
import ShortTextField from '../ShortTextField';
import StartTimeField from '../StartTimeField';

type Props = {editor: EntryEditorState};

export default function MedicineFields({editor: {entry, isCurrent}}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime} = useTimeFormat();
  const now = useNow();
  const name = useEntryField('name').value;
  const startAt = useEntryField('startAt').value;
  // A backdated new dose must not hide a later one, so it is compared with the current time.
  const referenceAt = isCurrent ? now.toISOString() : startAt;
  const previousDose = useDiaryQuery((entriesByMonth, babyId) =>
    findPreviousDose(entriesByMonth, babyId, {id: entry?.id, name, startAt: referenceAt}),
  );

  function formatInterval(previousAt: Instant): string {
    const duration = formatElapsedMinutes(differenceInMinutes(referenceAt, previousAt));
    return t(isCurrent ? 'diary.editor.lastDose' : 'diary.editor.previousDose', {duration});
  }

  return (
    <>
      <NameField type="medicine" label={t('diary.editor.medicineName')} />
      {previousDose && (
        <Notice
          tone="primary"
          icon={ClockIcon}
          title={formatInterval(previousDose.startAt)}
          body={joinDetails([formatDayAndTime(previousDose.startAt), previousDose.amount])}
        />
      )}
      <ShortTextField
        name="dose"
        label={t('diary.editor.amount')}
        hint={t('common.optional')}
        placeholder={t('diary.editor.medicineAmountPlaceholder')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('diary.editor.noDoseAdvice')}
      </Text>
      <StartTimeField />
    </>
  );
}
