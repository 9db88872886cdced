import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes, type StackParamList} from '../../../../constants/routes';
import type {Instant} from '../../../../domain/time/types';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import Button from '../../../UI/Button';
import TimerBanner from '../TimerBanner';

type Props = {
  type: 'sleep' | 'feed';
  startAt: Instant;
  editorParams: StackParamList['EntryEditor'];
};

export default function OverlongTimerBanner({type, startAt, editorParams}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useTimeFormat();
  return (
    <TimerBanner
      type={type}
      caption={t('diary.timers.startedAt', {
        type: t(`diary.types.${type}`),
        time: formatDayAndTime(startAt),
      })}
      title={t('diary.timeline.needsEnd')}
      editorParams={editorParams}>
      <Button
        isCompact
        label={t('diary.timers.setEnd')}
        onPress={() => navigation.navigate(routes.ENTRY_EDITOR, editorParams)}
      />
    </TimerBanner>
  );
}
