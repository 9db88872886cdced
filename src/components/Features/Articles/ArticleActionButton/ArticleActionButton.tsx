import {useNavigation} from '@react-navigation/native';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import ChartSplineIcon from 'lucide-react-native/icons/chart-spline';
import MoonIcon from 'lucide-react-native/icons/moon';
import MusicIcon from 'lucide-react-native/icons/music';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import type {ArticleAction} from '../../../../domain/articles/types';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import Button from '../../../UI/Button';

type Props = {action: ArticleAction};

export default function ArticleActionButton({action}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const baby = useActiveBaby();
  const propsByAction = {
    cry: {icon: AudioLinesIcon, onPress: () => openTab(routes.CRY)},
    diary: {icon: NotebookTextIcon, onPress: () => openTab(routes.DIARY)},
    sleep: {icon: MoonIcon, onPress: () => openTab(routes.SLEEP)},
    sounds: {icon: MusicIcon, onPress: () => openTab(routes.SOUNDS)},
    growth: {icon: ChartSplineIcon, onPress: () => navigation.navigate(routes.GROWTH)},
    help: {icon: StethoscopeIcon, onPress: () => navigation.navigate(routes.HELP)},
  };
  return (
    <Button
      variant="secondary"
      label={t(`articles.actions.${action}`, getBabyTextOptions(baby))}
      {...propsByAction[action]}
    />
  );
}
