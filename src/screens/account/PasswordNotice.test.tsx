import { screen } from '@testing-library/react-native';
import { ADMIN_SESSION } from '../../../test/support/adminFixtures';
import { pressButton } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const WARNING = /You have no password yet/;

function renderPath(
  path: string,
  { hasPassword = false, canSendMail = false } = {},
) {
  const { user, server } = ADMIN_SESSION;
  return renderAdminApp(path, {
    session: {
      ...ADMIN_SESSION,
      user: { ...user, hasPassword },
      server: { ...server, canSendMail },
    },
  });
}

test('Home leads an admin with neither password nor mail to set a password', async () => {
  await renderPath('home');

  await pressButton('Set a password');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test.each([{ hasPassword: true }, { canSendMail: true }])(
  'Home shows no password notice with %j',
  async options => {
    await renderPath('home', options);
    await screen.findByRole('button', { name: 'Pending: 0' });

    expect(screen.queryByText(WARNING)).toBeNull();
  },
);

test('signing out warns a user with neither password nor mail', async () => {
  await renderPath('account');

  await pressButton('Sign out');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});
