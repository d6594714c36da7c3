import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useSignOut } from '../../hooks/useSession';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('profile.signOut.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={LogOut}
        title={t('profile.signOut.title')}
        description={t('profile.signOut.description')}
        confirmLabel={t('profile.signOut.label')}
        isLoading={isPending}
        onConfirm={signOut}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
