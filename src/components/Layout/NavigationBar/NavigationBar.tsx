import {useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '../../UI/IconButton';
import Text from '../../UI/Text';
import {styles} from './styles';

type Props = {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  trailing?: ReactNode;
  hasBackButton?: boolean;
};

/** The bar of a pushed screen. */
export default function NavigationBar({
  title,
  children,
  trailing,
  hasBackButton = true,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <View style={styles.center}>
        {title ? (
          <Text
            role="heading"
            variant="title3"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}
