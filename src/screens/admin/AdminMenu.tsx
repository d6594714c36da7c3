import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFailedEmails } from '../../hooks/useFailedEmails';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSettings } from '../../hooks/useSettings';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { useUsers } from '../../hooks/useUsers';

export function AdminMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openTime, closeTime } = useSettings();
  const { formatTimeRange } = useTimeFormats();
  const users = useUsers();
  const failedEmails = useFailedEmails();
  useRefetchOnFocus(users.refetch);
  useRefetchOnFocus(failedEmails.refetch);
  const userCount = users.data?.pages[0]?.totalCount;
  const failedEmailCount = failedEmails.data?.pages[0]?.totalCount;

  return (
    <ListGroup>
      <ListRow
        icon={Settings}
        title={t('adminOffice.settings.title')}
        value={formatTimeRange({ start: openTime, end: closeTime })}
        hasChevron
        onPress={() => navigation.navigate('Settings')}
      />
      <ListRow
        icon={UsersRound}
        title={t('adminOffice.people.title')}
        value={userCount?.toString()}
        hasChevron
        onPress={() => navigation.navigate('People')}
      />
      <ListRow
        icon={CalendarDays}
        title={t('adminOffice.dayBookings.title')}
        hasChevron
        onPress={() => navigation.navigate('DayBookings')}
      />
      <ListRow
        icon={ChartColumn}
        title={t('insights.title')}
        hasChevron
        onPress={() => navigation.navigate('Insights')}
      />
      <ListRow
        icon={MailWarning}
        title={t('adminOffice.failedEmails.title')}
        value={failedEmailCount === 0 ? t('adminOffice.failedEmails.none') : undefined}
        trailing={
          Boolean(failedEmailCount) && <Badge tone="danger" label={String(failedEmailCount)} />
        }
        hasChevron
        onPress={() => navigation.navigate('FailedEmails')}
      />
    </ListGroup>
  );
}
