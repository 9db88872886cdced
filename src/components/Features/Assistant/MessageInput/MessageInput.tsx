import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {colors} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import {styles} from './styles';

type Props = {
  value: string;
  isInvalid: boolean;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

export default function MessageInput({
  value,
  isInvalid,
  canSend,
  onChangeText,
  onSend,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        aria-label={t('assistant.input.label')}
        placeholder={t('assistant.input.placeholder')}
        value={value}
        multiline
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <IconButton
        icon={ArrowUpIcon}
        label={t('assistant.input.send')}
        variant={canSend ? 'primary' : 'secondary'}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}
