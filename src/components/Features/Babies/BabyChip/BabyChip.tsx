import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import logoArt from '../../../../assets/svg/logo-mark.svg';
import {routes} from '../../../../constants/routes';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useNow} from '../../../../hooks/useNow';
import {formatAge, getBabyTextOptions} from '../../../../i18n/formatBaby';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {
  /** Shows the name alone, for a header with other controls. */
  isCompact?: boolean;
};

/** Names the active baby and opens the switcher. */
export default function BabyChip({isCompact = false}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const baby = useActiveBaby();
  const age = formatAge(baby, useNow());
  const {capitalizedName} = getBabyTextOptions(baby);
  return (
    <Touchable
      aria-label={t('babies.chipLabel', {capitalizedName, age})}
      onPress={() => navigation.navigate(routes.BABY_SWITCHER)}
      style={styles.chip}>
      {!isCompact && <Illustration xml={logoArt} size={28} />}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {capitalizedName}
      </Text>
      {!isCompact && (
        <Text
          variant="label"
          weight="regular"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={styles.age}>
          {age}
        </Text>
      )}
    </Touchable>
  );
}
