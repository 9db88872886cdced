import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useIsScreenVisible} from './useIsScreenVisible';

export type PermissionStatuses = {microphone?: boolean; notifications?: boolean};

/** Whether each permission is granted, read again on return from the system settings. Empty while unknown. */
export function usePermissionStatuses(): PermissionStatuses {
  const {permissions, reminders} = useServices();
  const isVisible = useIsScreenVisible();
  const [statuses, setStatuses] = useState<PermissionStatuses>({});

  useEffect(() => {
    if (isVisible) {
      Promise.all([permissions.isMicrophoneGranted(), reminders.isPermissionGranted()]).then(
        ([microphone, notifications]) => setStatuses({microphone, notifications}),
        () => setStatuses({}),
      );
    }
  }, [isVisible, permissions, reminders]);

  return statuses;
}
