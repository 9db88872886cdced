import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ChatMessage} from '../../../../domain/assistant/types';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {
  selectChatErrorCode,
  selectIsQuestionPending,
} from '../../../../redux/selectors/chatSelectors';
import {selectIsPremium} from '../../../../redux/selectors/premiumSelectors';
import {sendQuestion} from '../../../../redux/thunks/assistantThunks';
import {colors, sizes} from '../../../../theme';
import Button from '../../../UI/Button';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {message: ChatMessage};

function FailureRow({message}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(state => selectChatErrorCode(state, message.id));
  const isPremium = useAppSelector(selectIsPremium);
  const isQuestionPending = useAppSelector(selectIsQuestionPending);
  const Icon = errorCode === 'offline' ? WifiOffIcon : CircleAlertIcon;
  return (
    <View style={styles.failureRow}>
      <View style={styles.error}>
        <Icon size={sizes.iconSmall} color={colors.danger} />
        <Text
          role="alert"
          variant="bodySmall"
          weight="semiBold"
          color="danger"
          style={styles.errorText}>
          {t(`assistant.errors.${errorCode ?? 'unknown'}`)}
        </Text>
      </View>
      {isPremium && (
        <Button
          label={t('common.retry')}
          icon={RotateCwIcon}
          variant="secondary"
          isCompact
          isDisabled={isQuestionPending}
          onPress={() => dispatch(sendQuestion(message.text, message.id))}
        />
      )}
    </View>
  );
}

export default function QuestionBubble({message}: Props): ReactElement {
  const hasFailed = message.status === 'failed';
  return (
    <View style={styles.container}>
      <View style={[styles.bubble, hasFailed && styles.failedBubble]}>
        <Text selectable>{message.text}</Text>
      </View>
      {hasFailed && <FailureRow message={message} />}
    </View>
  );
}
