import {type ComponentRef, memo, type ReactElement, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {mentionsEmergency} from '../../../../domain/assistant/emergency';
import {needsTimestamp} from '../../../../domain/assistant/history';
import type {ChatMessage} from '../../../../domain/assistant/types';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {colors} from '../../../../theme';
import MarkdownText from '../../../UI/MarkdownText';
import Text from '../../../UI/Text';
import AssistantBubble from '../AssistantBubble';
import EmergencyNotice from '../EmergencyNotice';
import QuestionBubble from '../QuestionBubble';
import {styles} from './styles';

type RowProps = {message: ChatMessage; hasTimestamp: boolean};

function MessageRow({message, hasTimestamp}: RowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime} = useTimeFormat();
  if (message.role === 'assistant') {
    return (
      <AssistantBubble>
        <MarkdownText markdown={message.text} />
      </AssistantBubble>
    );
  }
  return (
    <>
      {hasTimestamp && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatDayAndTime(message.createdAt)}
        </Text>
      )}
      <QuestionBubble message={message} />
      {mentionsEmergency(message.text) && <EmergencyNotice />}
      {message.status === 'sending' && (
        <AssistantBubble>
          <View style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text color="textSecondary">{t('assistant.sending')}</Text>
          </View>
        </AssistantBubble>
      )}
    </>
  );
}

// The list renders on every keystroke of the draft.
const MemoizedMessageRow = memo(MessageRow);

type Props = {
  messages: ChatMessage[];
  /** Shown after the last message. */
  children?: ReactNode;
};

/** Keeps the newest message in view when one is added and when the keyboard opens. */
export default function MessageList({messages, children}: Props): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({animated: false});
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      contentContainerStyle={styles.content}>
      {messages.map((message, index) => (
        <MemoizedMessageRow
          key={message.id}
          message={message}
          hasTimestamp={needsTimestamp(message, messages[index - 1])}
        />
      ))}
      {children}
    </ScrollView>
  );
}
