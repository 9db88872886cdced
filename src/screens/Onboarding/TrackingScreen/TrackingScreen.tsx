import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import privacyArt from '../../../assets/svg/illustration-privacy.svg';
import StepIndicator from '../../../components/Features/Onboarding/StepIndicator';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import IconCircle from '../../../components/UI/IconCircle';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import Text from '../../../components/UI/Text';
import {useServices} from '../../../context/ServicesContext';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch} from '../../../hooks/useStore';
import {saveTrackingChoice} from '../../../redux/thunks/settingsThunks';
import {colors} from '../../../theme';
import {styles} from './styles';

const POINTS = [
  {key: 'private', icon: EyeOffIcon},
  {key: 'once', icon: SettingsIcon},
] as const;

export default function TrackingScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {hasSystemTrackingPrompt} = useServices().permissions;
  const {runSave} = useSaveTask();

  function saveChoice(isAllowed: boolean): void {
    runSave(() => dispatch(saveTrackingChoice(isAllowed)));
  }

  // Apple allows a single neutral button before its own prompt.
  const footer = hasSystemTrackingPrompt ? (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('onboarding.tracking.systemPromptHint')}
      </Text>
      <Button label={t('common.continue')} onPress={() => saveChoice(true)} />
    </>
  ) : (
    <View style={styles.choices}>
      <Button
        variant="secondary"
        label={t('onboarding.tracking.deny')}
        onPress={() => saveChoice(false)}
        style={styles.choice}
      />
      <Button
        variant="secondary"
        label={t('onboarding.tracking.allow')}
        onPress={() => saveChoice(true)}
        style={styles.choice}
      />
    </View>
  );

  return (
    <Screen
      header={<StepIndicator stepNumber={3} hasBackButton={!hasSystemTrackingPrompt} />}
      footer={footer}>
      <EmptyState
        illustration={privacyArt}
        titleVariant="title1"
        title={t('onboarding.tracking.title')}
        body={t('onboarding.tracking.body')}>
        <ListCard>
          {POINTS.map(({key, icon}) => (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} color={colors.success} />}
              title={t(`onboarding.tracking.${key}Title`)}
              subtitle={t(`onboarding.tracking.${key}Body`)}
            />
          ))}
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
