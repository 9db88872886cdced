import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Disclosure from '../../../components/Features/Assistant/Disclosure';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectHasAssistantConsent} from '../../../redux/selectors/chatSelectors';
import {saveSettings} from '../../../redux/thunks/settingsThunks';

export default function AssistantDisclosureScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasAssistantConsent);
  const {isSaving, runSave} = useSaveTask();

  function saveConsent(): Promise<void> {
    return runSave(() => dispatch(saveSettings({assistantConsentAt: new Date().toISOString()})));
  }

  return (
    <Screen
      header={<NavigationBar title={t('assistant.title')} />}
      footer={
        !hasConsent && (
          <>
            <Button
              label={t('assistant.disclosure.agree')}
              isLoading={isSaving}
              onPress={saveConsent}
            />
            <Button
              label={t('assistant.disclosure.decline')}
              variant="text"
              onPress={navigation.goBack}
            />
          </>
        )
      }>
      <Disclosure />
    </Screen>
  );
}
