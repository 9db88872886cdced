import BabyIcon from 'lucide-react-native/icons/baby';
import CheckIcon from 'lucide-react-native/icons/check';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import HeartIcon from 'lucide-react-native/icons/heart';
import MoonIcon from 'lucide-react-native/icons/moon';
import MusicIcon from 'lucide-react-native/icons/music';
import ShirtIcon from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Suggestion} from '../../../../domain/cry/suggestions';
import type {SuggestionAction} from '../../../../hooks/cry/useSuggestionActions';
import {entryColors} from '../../../../theme';
import Badge from '../../../UI/Badge';
import Button from '../../../UI/Button';
import {BottleIcon, DiaperIcon, type IconComponent} from '../../../UI/icons';
import ListRow from '../../../UI/ListRow';
import {styles} from './styles';

type Props = {suggestion: Suggestion; action: SuggestionAction | undefined; isPrimary: boolean};

const ICONS: Record<Suggestion, {icon: IconComponent; iconColor: string}> = {
  feed: {icon: BottleIcon, iconColor: entryColors.feed},
  nap: {icon: MoonIcon, iconColor: entryColors.sleep},
  diaper: {icon: DiaperIcon, iconColor: entryColors.diaper},
  comfort: {icon: ShirtIcon, iconColor: entryColors.weight},
  burp: {icon: BabyIcon, iconColor: entryColors.solids},
  rocking: {icon: FootprintsIcon, iconColor: entryColors.weight},
  cuddle: {icon: HeartIcon, iconColor: entryColors.temperature},
  sound: {icon: MusicIcon, iconColor: entryColors.sleep},
};

export default function SuggestionRow({suggestion, action, isPrimary}: Props): ReactElement {
  const {t} = useTranslation();

  function renderAction({doneLabel, ...buttonProps}: SuggestionAction): ReactElement {
    if (doneLabel) {
      return <Badge label={doneLabel} icon={CheckIcon} color="success" />;
    }
    return (
      <Button
        {...buttonProps}
        variant={isPrimary ? 'primary' : 'secondary'}
        isCompact
        style={styles.button}
      />
    );
  }

  return (
    <ListRow
      {...ICONS[suggestion]}
      title={t(`cry.suggestions.${suggestion}.title`)}
      subtitle={t(`cry.suggestions.${suggestion}.body`)}
      trailing={action && renderAction(action)}
    />
  );
}
