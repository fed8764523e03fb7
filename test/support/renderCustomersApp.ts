import type { Customer } from '@spruceline/contract';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createTestSession } from './createTestSession';
import { renderApp } from './renderApp';

type Options = NonNullable<Parameters<typeof renderApp>[0]>;

const KITCHEN_TEMPLATE = {
  id: 'template',
  name: 'Kitchen',
  areaType: 'kitchen',
  tasks: ['Wipe worktops'],
};

/** Renders an admin's app. Each route of `writeRoutes` succeeds. */
export async function renderCustomersApp(
  customers: Customer[],
  {
    writeRoutes = [],
    routes,
    ...options
  }: Options & { writeRoutes?: string[] },
) {
  const { server, device } = await renderApp({
    session: createTestSession('admin'),
    ...options,
    routes: {
      'GET /customers/changes': {
        items: customers,
        deletedIds: [],
        cursor: 'end',
        hasMore: false,
      },
      'GET /task-templates': { items: [KITCHEN_TEMPLATE], nextCursor: null },
      ...Object.fromEntries(writeRoutes.map(route => [route, {}])),
      ...routes,
    },
  });
  const listWrites = () =>
    server.requests
      .filter(({ route }) => !route.startsWith('GET'))
      .map(({ route, body }) => [route, body]);
  return { device, listWrites };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
}
