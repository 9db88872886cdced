import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes, type StackParamList} from '../../../../constants/routes';
import {entryColors} from '../../../../theme';
import Button from '../../../UI/Button';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import EntryIcon from '../EntryIcon';
import {styles} from './styles';

type Props = {
  type: 'sleep' | 'feed';
  caption: string;
  title: string;
  /** The editor that a press on the text opens. */
  editorParams: StackParamList['EntryEditor'];
  /** Adds a Stop button after `children`. */
  onStop?: () => void;
  children?: ReactNode;
};

export default function TimerBanner({
  type,
  caption,
  title,
  editorParams,
  onStop,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.banner, {borderColor: entryColors[type]}]}>
      <Touchable
        onPress={() => navigation.navigate(routes.ENTRY_EDITOR, editorParams)}
        style={styles.summary}>
        <EntryIcon type={type} />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
          <Text variant="title3" isTabular maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </View>
      </Touchable>
      {children}
      {onStop && (
        <Button
          variant="secondary"
          isCompact
          label={t('diary.timers.stop')}
          accessibilityLabel={t(`diary.timers.stopLabels.${type}`)}
          onPress={onStop}
        />
      )}
    </View>
  );
}
