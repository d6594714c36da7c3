import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../platform';

const SERVICE = 'app.pindesk.session';
const USERNAME = 'session';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await Keychain.setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // iOS may prewarm the app while the phone is locked. A backup must not move the token.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
