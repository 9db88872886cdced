import {useNavigation} from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {colors} from '../../../../theme';
import Button from '../../../UI/Button';
import IconCaption from '../../../UI/IconCaption';
import HelpLink from '../../Help/HelpLink';
import {styles} from './styles';

/** Replaces the composer without Premium. */
export default function LockedFooter(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <IconCaption
        icon={LockIcon}
        iconColor={colors.primary}
        text={t('assistant.locked.caption')}
      />
      <Button
        label={t('assistant.locked.action')}
        onPress={() => navigation.navigate(routes.PAYWALL)}
      />
      <HelpLink align="center" />
    </View>
  );
}
