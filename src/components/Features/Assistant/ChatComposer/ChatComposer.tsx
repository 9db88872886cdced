import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {MAX_QUESTION_LENGTH, prepareQuestion} from '../../../../domain/assistant/question';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectBabies} from '../../../../redux/selectors/babySelectors';
import {selectIsQuestionPending} from '../../../../redux/selectors/chatSelectors';
import {sendQuestion} from '../../../../redux/thunks/assistantThunks';
import Chip from '../../../UI/Chip';
import FieldError from '../../../UI/FieldError';
import Text from '../../../UI/Text';
import HelpLink from '../../Help/HelpLink';
import MessageInput from '../MessageInput';
import {styles} from './styles';

type Props = {draft: string; onChangeDraft: (draft: string) => void};

export default function ChatComposer({draft, onChangeDraft}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const babies = useAppSelector(selectBabies);
  const isQuestionPending = useAppSelector(selectIsQuestionPending);
  const isKeyboardVisible = useKeyboardState(({isVisible}) => isVisible);

  const questionLength = prepareQuestion(draft, babies).length;
  const excessLength = questionLength - MAX_QUESTION_LENGTH;
  const isTooLong = excessLength > 0;
  const suggestions = [t('assistant.suggestions.naps'), t('assistant.suggestions.feeds')];

  function sendDraft(): void {
    dispatch(sendQuestion(draft));
    onChangeDraft('');
  }

  return (
    <>
      {draft === '' && !isQuestionPending && !isKeyboardVisible && (
        <View style={styles.suggestions}>
          {suggestions.map(question => (
            <Chip
              key={question}
              label={question}
              onPress={() => dispatch(sendQuestion(question))}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
      <MessageInput
        value={draft}
        isInvalid={isTooLong}
        canSend={questionLength > 0 && !isTooLong && !isQuestionPending}
        onChangeText={onChangeDraft}
        onSend={sendDraft}
      />
      {isTooLong && <FieldError message={t('assistant.input.tooLong', {count: excessLength})} />}
      {!isKeyboardVisible && (
        <View style={styles.caution}>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            {t('assistant.caution')}
          </Text>
          <HelpLink align="center" />
        </View>
      )}
    </>
  );
}
