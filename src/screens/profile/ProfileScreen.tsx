import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/typography/Typography';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlatform } from '../../platform/platform-context';
import { formatMobileNumber } from '../../utils/mobile-numbers';
import { AppearanceRow } from './AppearanceRow';
import { ColleagueVisibilityRow } from './ColleagueVisibilityRow';
import { ProfileHeader } from './ProfileHeader';
import { RemindersRow } from './RemindersRow';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = usePlatform();
  const user = useCurrentUser();

  return (
    <Screen>
      <ScreenTitle title={t('tabs.profile')} />
      <ScrollContent>
        <ProfileHeader user={user} />
        <ListGroup>
          <ListRow icon={Mail} title={user.email} />
          <ListRow icon={Smartphone} title={formatMobileNumber(user.mobile)} />
        </ListGroup>
        <ListGroup>
          <AppearanceRow />
          <RemindersRow />
          <ColleagueVisibilityRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title={t('profile.passwordChange.title')}
            hasChevron
            onPress={() => navigation.navigate('PasswordChange')}
          />
          <SignOutRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Trash}
            color="danger"
            title={t('profile.deletion.title')}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListGroup>
        <Typography variant="caption" color="textMuted" align="center">
          {t('profile.version', { version: config.appVersion })}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
