import { createNavigationContainerRef, type StaticParamList } from '@react-navigation/native';
import type { pendingStack } from './pending-stack';
import type { signedInStack } from './signed-in-stack';
import type { signedOutStack } from './signed-out-stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        StaticParamList<typeof signedOutStack>,
        StaticParamList<typeof pendingStack>,
        StaticParamList<typeof signedInStack> {}
  }
}

/** Navigates from outside a screen. One stack is mounted at a time, and it holds this ref. */
export const navigationRef = createNavigationContainerRef();
