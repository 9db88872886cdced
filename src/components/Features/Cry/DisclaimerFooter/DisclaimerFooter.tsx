import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '../../../UI/Text';
import HelpLink from '../../Help/HelpLink';
import {styles} from './styles';

type Props = {hasHelpLink?: boolean};

export default function DisclaimerFooter({hasHelpLink = true}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t('cry.disclaimer')}
      </Text>
      {hasHelpLink && <HelpLink align="center" />}
    </View>
  );
}
