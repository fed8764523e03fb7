import { lazyScreen } from '../lazyScreen';
import type { StackRoute, TabRoute } from '../RoleDefinition';

const AccountScreen = lazyScreen(
  async () =>
    (await import('../../screens/account/AccountScreen')).AccountScreen,
);
const NameEditScreen = lazyScreen(
  async () =>
    (await import('../../screens/account/NameEditScreen')).NameEditScreen,
);
const PasswordEditScreen = lazyScreen(
  async () =>
    (await import('../../screens/account/PasswordEditScreen'))
      .PasswordEditScreen,
);

/** Routes of every role. They load lazily, to keep a customer's first visit small. */
export const ACCOUNT_ROUTES: StackRoute[] = [
  { name: 'Account', path: 'account', component: AccountScreen },
  { name: 'NameEdit', path: 'account/name', component: NameEditScreen },
  {
    name: 'PasswordEdit',
    path: 'account/password',
    component: PasswordEditScreen,
  },
];

export const ACCOUNT_TAB: TabRoute = {
  name: 'AccountTab',
  path: 'me',
  icon: 'user',
  component: AccountScreen,
};
