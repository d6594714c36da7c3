import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { CURRENT_PASSWORD_INPUT } from '../../components/inputs/input-presets';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useDeleteAccount } from '../../hooks/useAccount';
import { showToast } from '../../services/toast/toast';
import { AccountFormScreen } from '../auth/AccountFormScreen';
import { accountDeletionSchema } from '../auth/account-schemas';
import { useAccountForm } from '../auth/useAccountForm';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAccountForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    mutation: useDeleteAccount(),
    onSuccess: () => showToast('success', t('profile.deletion.success')),
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('profile.deletion.title')}
      icon={Trash}
      heading={t('profile.deletion.heading')}
      description={t('profile.deletion.description')}
      submitLabel={t('profile.deletion.submit')}
      isDestructive
    >
      <ListGroup>
        <ListRow icon={UserRoundX} title={t('profile.deletion.personalData')} />
        <ListRow icon={CalendarX} title={t('profile.deletion.upcomingBookings')} />
        <ListRow icon={Archive} title={t('profile.deletion.pastBookings')} />
      </ListGroup>
      {/* The return key does not submit: only the labelled button deletes the account. */}
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('account.password')}
        hint={t('profile.deletion.passwordHint')}
        returnKeyType="done"
      />
    </AccountFormScreen>
  );
}
