import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SLEEP_MS} from '../../../../../domain/diary/validateEntry';
import {resolveEndClockTime} from '../../../../../domain/time/resolveClockTime';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import FieldRow from '../../../../Layout/FieldRow';
import DateTimeField from '../../../../UI/DateTimeField';
import FieldError from '../../../../UI/FieldError';
import StartTimeField from '../StartTimeField';

type Props = {
  /** Shown while there is no end. Defaults to "Not set". */
  endPlaceholder?: string;
};

export default function TimeRangeFields({endPlaceholder}: Props): ReactElement {
  const {t} = useTranslation();
  const startAt = useEntryField('startAt').value;
  const end = useEntryField('endAt');
  const canEndNow = Date.now() - Date.parse(startAt) <= MAX_SLEEP_MS;

  function changeEnd(time: Date): void {
    end.onChange(
      resolveEndClockTime(time, new Date(startAt), MAX_SLEEP_MS, new Date()).toISOString(),
    );
  }

  return (
    <>
      <FieldRow>
        <StartTimeField label={t('diary.editor.start')} />
        <DateTimeField
          label={t('diary.editor.end')}
          placeholder={endPlaceholder ?? t('diary.editor.notSet')}
          value={end.value}
          suggestedValue={canEndNow ? undefined : startAt}
          isInvalid={Boolean(end.error)}
          onChange={changeEnd}
        />
      </FieldRow>
      <FieldError message={end.error} />
    </>
  );
}
