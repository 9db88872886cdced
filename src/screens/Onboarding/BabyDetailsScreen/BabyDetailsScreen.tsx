import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BabyDetailsFields from '../../../components/Features/Babies/BabyDetailsFields';
import StepIndicator from '../../../components/Features/Onboarding/StepIndicator';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import Text from '../../../components/UI/Text';
import {useBabyDetailsForm} from '../../../hooks/babies/useBabyDetailsForm';
import {useContinueOnboarding} from '../../../hooks/useContinueOnboarding';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectOptionalActiveBaby} from '../../../redux/selectors/babySelectors';
import {saveBabyDetails} from '../../../redux/thunks/babyThunks';
import {styles} from './styles';

export default function BabyDetailsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const continueOnboarding = useContinueOnboarding();
  const {isSaving, runSave} = useSaveTask();
  // The baby exists when the user comes back from the next step.
  const baby = useAppSelector(selectOptionalActiveBaby);
  const {control, handleSubmit} = useBabyDetailsForm(baby);

  const submitDetails = handleSubmit(details =>
    runSave(async () => {
      await dispatch(saveBabyDetails(baby, details));
      continueOnboarding();
    }),
  );

  return (
    <Screen
      hasTextInput
      header={<StepIndicator stepNumber={1} />}
      footer={<Button label={t('common.continue')} isLoading={isSaving} onPress={submitDetails} />}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title1" style={styles.title}>
          {t('onboarding.details.title')}
        </Text>
        <Text color="textSecondary">{t('onboarding.details.body')}</Text>
      </View>
      <BabyDetailsFields control={control} />
    </Screen>
  );
}
