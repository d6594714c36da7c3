import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PagedList } from '../../../components/lists/PagedList';
import { useFailedEmails } from '../../../hooks/useFailedEmails';
import { FailedEmailCard } from './FailedEmailCard';

export function FailedEmailsScreen(): ReactElement {
  const { t } = useTranslation();
  const failedEmails = useFailedEmails();
  const hasEmails = Boolean(failedEmails.data?.pages[0]?.totalCount);
  const explanation = (
    <Notice tone="warning" icon={MailWarning} message={t('adminOffice.failedEmails.explanation')} />
  );

  return (
    <Screen>
      <ScreenHeader title={t('adminOffice.failedEmails.title')} />
      <PagedList
        query={failedEmails}
        header={hasEmails ? explanation : undefined}
        renderItem={email => <FailedEmailCard email={email} />}
        emptyState={
          <EmptyState
            icon={MailCheck}
            title={t('adminOffice.failedEmails.emptyTitle')}
            description={t('adminOffice.failedEmails.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
