import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../ConfirmationSheet';

type Props = {hasUnsavedChanges: boolean};

/** Asks before a back action discards input. `useCloseScreen` passes without the question. */
export default function DiscardGuard({hasUnsavedChanges}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (action.type === 'GO_BACK') {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmationSheet
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
