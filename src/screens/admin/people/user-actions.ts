import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Schema } from '../../../types/api';

export interface UserAction {
  name: 'promote' | 'demote' | 'disable' | 'enable';
  icon: LucideIcon;
  isDestructive: boolean;
  update: Schema<'UserAccessUpdate'>;
}

const PROMOTE: UserAction = {
  name: 'promote',
  icon: ShieldCheck,
  isDestructive: false,
  update: { role: 'admin' },
};
const DEMOTE: UserAction = {
  name: 'demote',
  icon: ShieldOff,
  isDestructive: true,
  update: { role: 'employee' },
};
const DISABLE: UserAction = {
  name: 'disable',
  icon: UserRoundX,
  isDestructive: true,
  update: { status: 'disabled' },
};
const ENABLE: UserAction = {
  name: 'enable',
  icon: UserRoundCheck,
  isDestructive: false,
  update: { status: 'active' },
};

export function listUserActions(user: Schema<'UserSummary'>, currentUserId: string): UserAction[] {
  if (user.id === currentUserId) {
    return [DEMOTE];
  }
  const statusAction = user.status === 'disabled' ? ENABLE : DISABLE;
  if (user.role === 'admin') {
    return [DEMOTE, statusAction];
  }
  return user.status === 'active' ? [PROMOTE, statusAction] : [statusAction];
}
