import CheckIcon from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {colors, sizes} from '../../../../theme';
import Text from '../../../UI/Text';
import {styles} from './styles';

const BENEFITS = ['cryChecks', 'sounds', 'content', 'assistant'] as const;

export default function BenefitList(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.row}>
          <CheckIcon size={sizes.iconSmall} color={colors.primary} />
          <Text style={styles.text}>{t(`premium.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}
