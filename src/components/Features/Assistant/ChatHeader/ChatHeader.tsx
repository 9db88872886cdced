import {useNavigation} from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useAppSelector} from '../../../../hooks/useStore';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {selectHasSeveralBabies} from '../../../../redux/selectors/babySelectors';
import NavigationBar from '../../../Layout/NavigationBar';
import IconButton from '../../../UI/IconButton';

export default function ChatHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = getBabyTextOptions(useActiveBaby());
  const hasSeveralBabies = useAppSelector(selectHasSeveralBabies);
  return (
    <NavigationBar
      title={hasSeveralBabies ? t('assistant.titleForBaby', {name}) : t('assistant.title')}
      trailing={
        <IconButton
          icon={InfoIcon}
          label={t('assistant.disclosure.open')}
          onPress={() => navigation.navigate(routes.ASSISTANT_DISCLOSURE)}
        />
      }
    />
  );
}
