import { screen, waitFor, act, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { createTestCustomer } from '../../../test/support/createTestCustomer';
import { createTestSession } from '../../../test/support/createTestSession';
import { fillField, pressButton } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const position = { lat: 52.52, lng: 13.405 };
const customer = createTestCustomer(
  { name: 'Alder & Finch' },
  {
    type: 'create_site',
    id: 'office',
    fields: { name: 'Harbour House', ...position },
  },
  { type: 'create_site', id: 'depot', fields: { name: 'Depot' } },
  {
    type: 'create_area',
    id: 'hall',
    fields: { siteId: 'depot', name: 'Hall', type: 'corridor' },
  },
);
const sitesPath = `customers/${customer.id}/sites`;

test.each([
  ['pk.token', 'Map'],
  [null, '100 m'],
])(
  'with the Mapbox token %s the position shows "%s"',
  async (mapboxToken, expectedText) => {
    await renderAdminApp(`${sitesPath}/office`, {
      customers: [customer],
      session: {
        ...createTestSession('admin'),
        server: { canSendMail: true, mapboxToken },
      },
      device: Object.assign(createMemoryDevice(), {
        MapView: () => <Text>Map</Text>,
      }),
    });
    expect(
      await screen.findByText(/^(Map|100 m)$/, { includeHiddenElements: true }),
    ).toHaveTextContent(expectedText);
  },
);

test("a site with no position takes that of its last job's start", async () => {
  const summary = {
    sites: [
      { siteId: 'depot', lastStart: { ...position, date: '2026-03-02' } },
    ],
  };
  const { server } = await renderAdminApp(`${sitesPath}/depot`, {
    customers: [customer],
    routes: {
      [`GET /customers/${customer.id}/summary`]: summary,
      'PATCH /sites/depot': {},
    },
  });
  await pressButton('Use this position');
  await waitFor(() =>
    expect(server.listWrites()).toEqual([['PATCH /sites/depot', position]]),
  );
});

test.each([
  [false, ['Archive site', 'Delete site']],
  [true, ['Archive site']],
])('a site with hasJobs %s offers %j', async (hasJobs, expectedLabels) => {
  const lastStart = { ...position, date: '2026-03-02' };
  await renderAdminApp(`${sitesPath}/depot`, {
    customers: [customer],
    routes: {
      [`GET /customers/${customer.id}/summary`]: {
        sites: [{ siteId: 'depot', hasJobs, lastStart }],
      },
    },
  });
  await screen.findByText('Use this position');

  expect(
    screen
      .getAllByText(/^(Archive|Delete) site$/)
      .map(label => label.props.children),
  ).toEqual(expectedLabels);
});

test('text that is no position is marked', async () => {
  await renderAdminApp(`${sitesPath}/edit?siteId=depot`, {
    customers: [customer],
  });
  await fillField('Position', 'Behind the station');
  await pressButton('Save');
  expect(
    await screen.findByText(/Enter latitude and longitude/),
  ).toBeOnTheScreen();
});

test('a new area is prefilled from its template', async () => {
  const { server } = await renderAdminApp(`${sitesPath}/edit?siteId=depot`, {
    customers: [customer],
    routes: { 'POST /areas': {} },
  });
  await pressButton('Kitchen');
  await pressButton('Save');
  await waitFor(() =>
    expect(server.listWrites()).toMatchObject([
      [
        'POST /areas',
        { name: 'Kitchen', type: 'kitchen', defaultTasks: ['Wipe worktops'] },
      ],
    ]),
  );
});

test('a stored area is archived', async () => {
  const { server } = await renderAdminApp(
    `${sitesPath}/edit?siteId=depot&areaId=hall`,
    { customers: [customer], routes: { 'PATCH /areas/hall': {} } },
  );
  await pressButton('Archive');
  await pressButton('Save');
  await waitFor(() =>
    expect(server.listWrites()).toEqual([
      ['PATCH /areas/hall', { archived: true }],
    ]),
  );
});

test('the current position waits for GPS to refine a coarse first fix', async () => {
  const device = createMemoryDevice({ locationPermission: 'granted' });
  device.setFix({ lat: 52.5, lng: 13.4, accuracy: 1400 });
  await renderAdminApp(`${sitesPath}/edit?siteId=depot`, {
    customers: [customer],
    device,
  });
  // `pressButton` would wait for the search to end.
  await userEvent.press(await screen.findByText(/current position/));

  await act(async () => device.setFix(position));

  expect(
    await screen.findByDisplayValue('52.520000, 13.405000'),
  ).toBeOnTheScreen();
});
