import {useNavigation} from '@react-navigation/native';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import {useServices} from '../../../../context/ServicesContext';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectSettings} from '../../../../redux/selectors/settingsSelectors';
import {saveSettings, saveTrackingChoice} from '../../../../redux/thunks/settingsThunks';
import Button from '../../../UI/Button';
import IconCircle from '../../../UI/IconCircle';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import SwitchRow from '../../../UI/SwitchRow';

/** The two consents, each of which can be withdrawn here. */
export default function ConsentCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {permissions} = useServices();
  const showToast = useShowToast();
  const {runSave} = useSaveTask();
  const {trackingConsent, assistantConsentAt} = useAppSelector(selectSettings);

  async function changeTracking(isAllowed: boolean): Promise<void> {
    const isGranted = await dispatch(saveTrackingChoice(isAllowed));
    if (isAllowed && !isGranted) {
      showToast({
        message: t('settings.privacy.trackingBlocked'),
        tone: 'info',
        action: {label: t('common.openSettings'), onPress: permissions.openSettings},
      });
    } else {
      showToast({
        message: t(isGranted ? 'settings.privacy.trackingOn' : 'settings.privacy.trackingOff'),
      });
    }
  }

  async function withdrawAssistantConsent(): Promise<void> {
    await dispatch(saveSettings({assistantConsentAt: null}));
    showToast({message: t('settings.privacy.consentWithdrawn')});
  }

  return (
    <ListCard>
      <SwitchRow
        leading={<IconCircle icon={MegaphoneIcon} />}
        title={t('settings.privacy.tracking')}
        subtitle={t('settings.privacy.trackingBody')}
        value={trackingConsent === 'granted'}
        onChange={isAllowed => runSave(() => changeTracking(isAllowed))}
      />
      <ListRow
        leading={<IconCircle icon={MessageCircleIcon} />}
        title={t('settings.privacy.assistant')}
        subtitle={t('settings.privacy.assistantDisclosure')}
        onPress={() => navigation.navigate(routes.ASSISTANT_DISCLOSURE)}
      />
      {assistantConsentAt && (
        <Button
          variant="link"
          label={t('settings.privacy.withdrawConsent')}
          onPress={() => runSave(withdrawAssistantConsent)}
        />
      )}
    </ListCard>
  );
}
