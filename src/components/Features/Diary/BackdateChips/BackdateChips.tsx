import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {formatDuration} from '../../../../i18n/formatDuration';
import ChipGroup from '../../../UI/ChipGroup';

type Props = {minutesAgo: number; onChange: (minutesAgo: number) => void};

const BACKDATE_MINUTES = [5, 15, 30];

/** The narrowest window in which the four full labels fit on one row. */
const FULL_LABEL_MIN_WIDTH = 390;

export default function BackdateChips({minutesAgo, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const labelKey = width >= FULL_LABEL_MIN_WIDTH * fontScale ? 'duration' : 'shortDuration';
  const options = [
    {value: 0, label: t('diary.elapsed.now')},
    ...BACKDATE_MINUTES.map(value => ({
      value,
      label: t(`diary.elapsed.${labelKey}`, {duration: formatDuration(value)}),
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
