import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findLatestEntry} from '../../../../../domain/diary/entryQueries';
import {toCalendarDate} from '../../../../../domain/time/calendarDate';
import {useDiaryQuery} from '../../../../../hooks/diary/useDiaryQuery';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import {formatCalendarDate} from '../../../../../i18n/formatTime';
import FieldRow from '../../../../Layout/FieldRow';
import FieldError from '../../../../UI/FieldError';
import Text from '../../../../UI/Text';
import NumberField from '../NumberField';
import StartTimeField from '../StartTimeField';

type Props = {editor: EntryEditorState};

export default function WeightFields({editor}: Props): ReactElement {
  const {t} = useTranslation();
  const {units, formatWeight} = useUnitFormat();
  const {error} = useEntryField('kg');
  const previousWeight = useDiaryQuery((entriesByMonth, babyId) =>
    findLatestEntry(
      entriesByMonth,
      babyId,
      'weight',
      ({startAt}) => startAt < editor.initialDraft.startAt,
    ),
  );
  return (
    <>
      {units === 'metric' ? (
        <NumberField name="kg" size="display" label={t('diary.types.weight')} />
      ) : (
        <>
          <FieldRow>
            <NumberField
              name="pounds"
              label={t('diary.editor.pounds')}
              isInvalid={Boolean(error)}
            />
            <NumberField
              name="ounces"
              label={t('diary.editor.ounces')}
              isInvalid={Boolean(error)}
            />
          </FieldRow>
          <FieldError message={error} />
        </>
      )}
      {previousWeight && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('diary.editor.lastWeight', {
            weight: formatWeight(previousWeight.kg),
            date: formatCalendarDate(toCalendarDate(previousWeight.startAt)),
          })}
        </Text>
      )}
      <StartTimeField />
    </>
  );
}
