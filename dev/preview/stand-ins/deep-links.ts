import type { DeepLinks } from '../../../src/platform/platform';
import { createObservable } from './observable';

export const openedUrl = createObservable('');

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('initialUrl'),
  subscribe: openedUrl.subscribe,
};
