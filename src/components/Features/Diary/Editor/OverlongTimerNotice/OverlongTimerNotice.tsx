import ClockAlertIcon from 'lucide-react-native/icons/clock-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverlongFeedTimer, MAX_FEED_TIMER_HOURS} from '../../../../../domain/diary/feedTimer';
import {isOverlongSleep} from '../../../../../domain/diary/runningSleep';
import {MAX_SLEEP_HOURS} from '../../../../../domain/diary/validateEntry';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useNow} from '../../../../../hooks/useNow';
import InlineLink from '../../../../UI/InlineLink';
import Notice from '../../../../UI/Notice';

type Props = {editor: EntryEditorState; onDiscard: () => void};

/** Renders nothing unless the editor's timer needs an end time. */
export default function OverlongTimerNotice({
  editor: {entry, feedTimer},
  onDiscard,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const now = useNow();
  const isOverlong = feedTimer
    ? isOverlongFeedTimer(feedTimer, now)
    : entry && isOverlongSleep(entry, now);
  if (!isOverlong) {
    return null;
  }
  const noun = t(feedTimer ? 'diary.editor.nouns.feed' : 'diary.editor.nouns.sleep');
  const hours = feedTimer ? MAX_FEED_TIMER_HOURS : MAX_SLEEP_HOURS;
  return (
    <Notice
      tone="warning"
      icon={ClockAlertIcon}
      title={t('diary.editor.overlongTitle', {noun})}
      body={t('diary.editor.overlongBody', {hours})}>
      <InlineLink label={t('diary.editor.discard')} onPress={onDiscard} />
    </Notice>
  );
}
