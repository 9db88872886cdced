import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import InlineLink from '../../../UI/InlineLink';

type Props = {align?: 'flex-start' | 'center'};

/** Opens the When to get help page. */
export default function HelpLink({align}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <InlineLink
      label={t('help.title')}
      align={align}
      onPress={() => navigation.navigate(routes.HELP)}
    />
  );
}
