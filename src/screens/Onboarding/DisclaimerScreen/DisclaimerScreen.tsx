import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import PhoneIcon from 'lucide-react-native/icons/phone';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import disclaimerArt from '../../../assets/svg/illustration-disclaimer.svg';
import StepIndicator from '../../../components/Features/Onboarding/StepIndicator';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import IconCircle from '../../../components/UI/IconCircle';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import {useContinueOnboarding} from '../../../hooks/useContinueOnboarding';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {selectOptionalActiveBaby} from '../../../redux/selectors/babySelectors';
import {saveSettings} from '../../../redux/thunks/settingsThunks';
import {colors} from '../../../theme';

const POINTS = [
  {key: 'results', icon: LightbulbIcon, color: colors.primary},
  {key: 'doctor', icon: StethoscopeIcon, color: colors.primary},
  {key: 'emergency', icon: PhoneIcon, color: colors.danger},
] as const;

export default function DisclaimerScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const continueOnboarding = useContinueOnboarding();
  const {isSaving, runSave} = useSaveTask();
  const {name} = getBabyTextOptions(useAppSelector(selectOptionalActiveBaby));

  async function acceptDisclaimer(): Promise<void> {
    await dispatch(saveSettings({disclaimerAcceptedAt: new Date().toISOString()}));
    continueOnboarding();
  }

  return (
    <Screen
      header={<StepIndicator stepNumber={2} />}
      footer={
        <Button
          label={t('onboarding.disclaimer.accept')}
          isLoading={isSaving}
          onPress={() => runSave(acceptDisclaimer)}
        />
      }>
      <EmptyState
        illustration={disclaimerArt}
        titleVariant="title1"
        title={t('onboarding.disclaimer.title')}
        body={t('onboarding.disclaimer.body')}>
        <ListCard>
          {POINTS.map(({key, icon, color}) => (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} color={color} />}
              title={t(`onboarding.disclaimer.${key}Title`)}
              subtitle={t(`onboarding.disclaimer.${key}Body`, {name})}
            />
          ))}
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
