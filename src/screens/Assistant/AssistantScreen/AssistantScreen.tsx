import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import assistantArt from '../../../assets/svg/illustration-assistant.svg';
import ChatComposer from '../../../components/Features/Assistant/ChatComposer';
import ChatHeader from '../../../components/Features/Assistant/ChatHeader';
import EmergencyNotice from '../../../components/Features/Assistant/EmergencyNotice';
import LockedFooter from '../../../components/Features/Assistant/LockedFooter';
import MessageList from '../../../components/Features/Assistant/MessageList';
import Screen from '../../../components/Layout/Screen';
import DiscardGuard from '../../../components/Modals/DiscardGuard';
import EmptyState from '../../../components/UI/EmptyState';
import {mentionsEmergency} from '../../../domain/assistant/emergency';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useReplyAnnouncement} from '../../../hooks/assistant/useReplyAnnouncement';
import {useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {
  selectChatMessages,
  selectHasAssistantConsent,
} from '../../../redux/selectors/chatSelectors';
import {selectIsPremium} from '../../../redux/selectors/premiumSelectors';
import AssistantDisclosureScreen from '../AssistantDisclosureScreen';

export default function AssistantScreen(): ReactElement {
  const {t} = useTranslation();
  const {name} = getBabyTextOptions(useActiveBaby());
  const isPremium = useAppSelector(selectIsPremium);
  const hasConsent = useAppSelector(selectHasAssistantConsent);
  const messages = useAppSelector(selectChatMessages);
  const [draft, setDraft] = useState('');
  const isDraftUrgent = mentionsEmergency(draft);
  const emptyStateKey = isPremium ? 'empty' : 'locked';

  useReplyAnnouncement();

  if (isPremium && !hasConsent) {
    return <AssistantDisclosureScreen />;
  }
  return (
    <Screen
      hasTextInput
      isScrollable={false}
      header={<ChatHeader />}
      footer={
        isPremium ? <ChatComposer draft={draft} onChangeDraft={setDraft} /> : <LockedFooter />
      }>
      <MessageList messages={messages}>
        {isDraftUrgent && <EmergencyNotice />}
        {!isDraftUrgent && messages.length === 0 && (
          <EmptyState
            illustration={assistantArt}
            title={t(`assistant.${emptyStateKey}.title`)}
            body={t(`assistant.${emptyStateKey}.body`, {name})}
          />
        )}
      </MessageList>
      <DiscardGuard hasUnsavedChanges={draft.trim() !== ''} />
    </Screen>
  );
}
