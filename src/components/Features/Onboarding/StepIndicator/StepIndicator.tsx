import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import NavigationBar from '../../../Layout/NavigationBar';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {stepNumber: number; hasBackButton?: boolean};

const STEP_NUMBERS = [1, 2, 3];

export default function StepIndicator({stepNumber, hasBackButton}: Props): ReactElement {
  const {t} = useTranslation();
  const position = (
    <Text variant="bodySmall" color="textSecondary">
      {t('onboarding.step', {stepNumber, stepCount: STEP_NUMBERS.length})}
    </Text>
  );
  return (
    <NavigationBar hasBackButton={hasBackButton} trailing={position}>
      <View style={styles.segments}>
        {STEP_NUMBERS.map(number => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </View>
    </NavigationBar>
  );
}
