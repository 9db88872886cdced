import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findRecentFever} from '../../../../domain/cry/findRecentFever';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../hooks/useStore';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import {selectCareSnapshot} from '../../../../redux/selectors/crySelectors';
import TemperatureNotice from '../../Diary/TemperatureNotice';

/** Renders nothing without a fever in the last 24 hours. */
export default function RecentFeverNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {formatTemperature} = useUnitFormat();
  const {formatDayAndTime} = useTimeFormat();
  const {baby, entriesByMonth} = useAppSelector(selectCareSnapshot);
  const fever = findRecentFever(entriesByMonth, baby.id, useNow());
  if (!fever) {
    return null;
  }
  const caption = t('cry.result.feverCaption', {
    temperature: formatTemperature(fever.celsius),
    time: formatDayAndTime(fever.startAt),
  });
  return <TemperatureNotice celsius={fever.celsius} measuredAt={fever.startAt} caption={caption} />;
}
