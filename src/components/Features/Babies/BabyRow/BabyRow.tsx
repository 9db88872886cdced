import CheckIcon from 'lucide-react-native/icons/check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import logoArt from '../../../../assets/svg/logo-mark.svg';
import {getCorrectedAgeWeeks, hasCorrectedAge} from '../../../../domain/babies/age';
import type {BabyProfile} from '../../../../domain/babies/types';
import {useNow} from '../../../../hooks/useNow';
import {formatAge, getBabyTextOptions} from '../../../../i18n/formatBaby';
import {colors} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import IconCircle from '../../../UI/IconCircle';
import Illustration from '../../../UI/Illustration';
import ListRow from '../../../UI/ListRow';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {baby: BabyProfile; isActive: boolean; onSelect: () => void; onEdit: () => void};

export default function BabyRow({baby, isActive, onSelect, onEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {name, capitalizedName} = getBabyTextOptions(baby);
  const age = formatAge(baby, now);
  return (
    <View style={styles.row}>
      <Touchable role="radio" aria-checked={isActive} onPress={onSelect} style={styles.choice}>
        <ListRow
          leading={<Illustration xml={logoArt} size={40} />}
          title={capitalizedName}
          titleColor={isActive ? 'primary' : 'textPrimary'}
          subtitle={
            hasCorrectedAge(baby)
              ? t('babies.switcher.correctedAge', {age, count: getCorrectedAgeWeeks(baby, now)})
              : age
          }
          trailing={isActive && <IconCircle icon={CheckIcon} isFilled size={28} />}
        />
      </Touchable>
      <IconButton
        variant="plain"
        icon={PencilIcon}
        iconColor={colors.textSecondary}
        label={t('babies.switcher.edit', {name})}
        onPress={onEdit}
      />
    </View>
  );
}
