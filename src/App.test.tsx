import { screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../test/support/createMemoryDevice';
import { createTestSession } from '../test/support/createTestSession';
import { pressButton } from '../test/support/interactions';
import { renderApp } from '../test/support/renderApp';

test.each([
  ['admin', 'Home'],
  ['cleaner', 'Today'],
  ['customer', 'Live'],
] as const)(
  'opens the %s role on its %s tab for an unknown URL',
  async (role, tabName) => {
    await renderApp({ session: createTestSession(role), path: 'unknown' });

    expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
  },
);

test('keeps the chosen theme across a restart', async () => {
  const { device } = await renderApp();
  await pressButton('Switch to dark theme');
  await screen.unmountAsync();

  await renderApp({
    device: createMemoryDevice({ contents: device.contents }),
  });

  expect(
    screen.getByRole('button', { name: 'Switch to light theme' }),
  ).toBeOnTheScreen();
});

test('follows the language of the device', async () => {
  await renderApp({ device: { ...createMemoryDevice(), locale: 'de-AT' } });

  expect(
    screen.getByRole('button', { name: 'Zum dunklen Design wechseln' }),
  ).toBeOnTheScreen();
});
