import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectChatErrorCode, selectChatMessages} from '../../redux/selectors/chatSelectors';
import {useAnnouncement} from '../useAnnouncement';
import {useAppSelector} from '../useStore';

/** Has the screen reader speak the progress and outcome of questions asked after mounting. */
export function useReplyAnnouncement(): void {
  const {t} = useTranslation();
  const lastMessage = useAppSelector(state => selectChatMessages(state).at(-1));
  const errorCode = useAppSelector(
    state => lastMessage && selectChatErrorCode(state, lastMessage.id),
  );
  const [initialMessage] = useState(lastMessage);

  const announcement =
    lastMessage &&
    {
      sending: t('assistant.sending'),
      failed: t(`assistant.errors.${errorCode ?? 'unknown'}`),
      sent: lastMessage.text.replaceAll('*', ''),
    }[lastMessage.status];
  useAnnouncement(lastMessage === initialMessage ? null : announcement);
}
