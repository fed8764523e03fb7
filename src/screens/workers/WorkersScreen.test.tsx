import type { User } from '@spruceline/contract';
import { screen } from '@testing-library/react-native';
import { createTestSession } from '../../../test/support/createTestSession';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const session = createTestSession('admin');
const admin: User = { ...session.user, lastLoginAt: null, lastSeenAt: null };
const cleaner: User = {
  ...admin,
  id: 'lukasz',
  role: 'cleaner',
  name: 'Łukasz Żółć',
  email: 'lz@example.com',
};
const users: User[] = [
  admin,
  cleaner,
  {
    ...cleaner,
    id: 'bruno',
    name: 'Bruno Kowalski',
    email: 'bruno@example.com',
    active: false,
  },
  {
    ...cleaner,
    id: 'sofia',
    name: 'Sofía Marín',
    email: 'sofia@example.com',
    role: 'customer',
  },
];

function renderWorkers(path: string, { canSendMail = true } = {}) {
  return renderApp({
    session: { ...session, server: { ...session.server, canSendMail } },
    path,
    routes: {
      'GET /users': { items: users, nextCursor: null },
      'GET /users/lukasz/activity': {
        jobCount: 2,
        minutes: 185,
        taskCount: 41,
        irregularityCount: 3,
        days: [],
      },
    },
  });
}

test('the list holds the active workers and no customer contact', async () => {
  await renderWorkers('workers');

  expect(await screen.findByText('Łukasz Żółć')).toBeVisible();
  expect(screen.queryByText(/Bruno|Sofía/)).toBeNull();
});

test('the search ignores case and accents', async () => {
  await renderWorkers('workers');
  await screen.findByText('Maya Okafor');

  await fillField('Search', 'lukasz zolc');

  expect(screen.getByText('Łukasz Żółć')).toBeVisible();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test("a worker's page shows their activity", async () => {
  await renderWorkers('workers/lukasz');

  expect(await screen.findByText('3 h 5 min')).toBeVisible();
  expect(screen.getByText('41')).toBeVisible();
});

test("a customer contact's address is refused in the form", async () => {
  const { server } = await renderWorkers('workers/edit');
  await fillField('Name', 'Sofía');
  await fillField('E-mail', ' SOFIA@example.com');

  await pressButton('Send invitation');

  expect(await screen.findByText(/already has an account/)).toBeVisible();
  expect(server.listWrites()).toEqual([]);
});

test('without SMTP no invitation is announced or offered', async () => {
  await renderWorkers('workers/edit', { canSendMail: false });
  await fillField('Name', 'Ioana Radu');
  await fillField('E-mail', 'ioana@example.com');

  await pressButton('Add worker');

  expect(
    await screen.findByText('This server cannot send e-mail'),
  ).toBeVisible();
  expect(screen.queryByText(/invitation/i)).toBeNull();
});

test('an edit sends only the changed field', async () => {
  const { server } = await renderWorkers('workers/edit?workerId=lukasz');
  await pressControl('radio', 'Admin');

  await pressButton('Save');

  expect(await server.waitForRequestBody('PATCH /users/lukasz')).toEqual({
    role: 'admin',
  });
});

test('the last admin cannot be demoted', async () => {
  const { server } = await renderWorkers(`workers/edit?workerId=${admin.id}`);
  await pressControl('radio', 'Cleaner');

  await pressButton('Save');

  expect(await screen.findByText(/needs one active admin/)).toBeVisible();
  expect(server.listWrites()).toEqual([]);
});

test('the last admin cannot be deactivated', async () => {
  await renderWorkers(`workers/${admin.id}`);

  await pressButton('Deactivate');

  expect(
    await screen.findByText('Maya Okafor is the only admin'),
  ).toBeVisible();
});

test('a deactivated worker is reactivated', async () => {
  const { server } = await renderWorkers('workers/bruno');

  await pressButton('Reactivate');

  expect(await server.waitForRequestBody('PATCH /users/bruno')).toEqual({
    active: true,
  });
});
