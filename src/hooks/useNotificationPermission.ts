import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import type { PermissionStatus } from '../platform/platform';
import { usePlatform } from '../platform/platform-context';
import { remindersToggled } from '../redux/preferences-slice';

const PERMISSION_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Read again whenever the app returns to the foreground, such as from Settings. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatform();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    const newStatus = await notifications.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, newStatus);
    // Android allows another prompt after a refusal, which would then appear at the next start.
    if (newStatus === 'undetermined') {
      dispatch(remindersToggled(false));
    }
  }

  return { status, requestPermission };
}
