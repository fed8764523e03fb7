import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { createTestCustomer } from '../../../test/support/createTestCustomer';
import { createTestSession } from '../../../test/support/createTestSession';
import {
  fillField,
  pressButton,
  renderCustomersApp,
} from '../../../test/support/renderCustomersApp';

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
    await renderCustomersApp([customer], {
      path: `${sitesPath}/office`,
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
  const { listWrites } = await renderCustomersApp([customer], {
    path: `${sitesPath}/depot`,
    routes: { [`GET /customers/${customer.id}/summary`]: summary },
    writeRoutes: ['PATCH /sites/depot'],
  });
  await pressButton('Use this position');
  await waitFor(() =>
    expect(listWrites()).toEqual([['PATCH /sites/depot', position]]),
  );
});

test('text that is no position is marked', async () => {
  await renderCustomersApp([customer], {
    path: `${sitesPath}/edit?siteId=depot`,
  });
  await fillField('Position', 'Behind the station');
  await pressButton('Save');
  expect(
    await screen.findByText(/Enter latitude and longitude/),
  ).toBeOnTheScreen();
});

test('a new area is prefilled from its template', async () => {
  const { listWrites } = await renderCustomersApp([customer], {
    path: `${sitesPath}/edit?siteId=depot`,
    writeRoutes: ['POST /areas'],
  });
  await pressButton('Kitchen');
  await pressButton('Save');
  await waitFor(() =>
    expect(listWrites()).toMatchObject([
      [
        'POST /areas',
        { name: 'Kitchen', type: 'kitchen', defaultTasks: ['Wipe worktops'] },
      ],
    ]),
  );
});

test('a stored area is archived', async () => {
  const { listWrites } = await renderCustomersApp([customer], {
    path: `${sitesPath}/edit?siteId=depot&areaId=hall`,
    writeRoutes: ['PATCH /areas/hall'],
  });
  await pressButton('Archive');
  await pressButton('Save');
  await waitFor(() =>
    expect(listWrites()).toEqual([['PATCH /areas/hall', { archived: true }]]),
  );
});
