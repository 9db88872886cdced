import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../../i18n/formatDuration';
import ChipGroup from '../../../UI/ChipGroup';

type Props = {minutesAgo: number; onChange: (minutesAgo: number) => void};

const BACKDATE_MINUTES = [5, 15, 30];

export default function BackdateChips({minutesAgo, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: 0, label: t('diary.elapsed.now')},
    ...BACKDATE_MINUTES.map(value => ({
      value,
      label: t('diary.elapsed.duration', {duration: formatDuration(value)}),
    })),
  ];
  return (
    <ChipGroup
      label={t('diary.editor.when')}
      options={options}
      value={minutesAgo}
      onChange={onChange}
    />
  );
}
