import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestCustomer } from '../../../test/support/createTestCustomer';
import {
  fillField,
  pressButton,
  renderCustomersApp,
} from '../../../test/support/renderCustomersApp';

const cafe = createTestCustomer({
  name: 'Café Müller',
  number: '1042',
  contactName: 'Jana Vogt',
  phone: '030 555-0100',
});
const customers = [
  cafe,
  createTestCustomer({ name: 'Łódź Büro', active: false }),
];

describe('the list', () => {
  test("shows a customer's running job and uninvoiced jobs", async () => {
    const activity = {
      customerId: cafe.id,
      hasRunningJob: true,
      nextJobDate: null,
      uninvoicedJobCount: 6,
    };
    await renderCustomersApp(customers, {
      path: 'customers',
      routes: { 'GET /customers/activity': { customers: [activity] } },
    });
    expect(await screen.findByText('6 jobs')).toBeOnTheScreen();
    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  test('leads to a match among the inactive customers', async () => {
    await renderCustomersApp(customers, { path: 'customers' });
    await fillField('Search customers', 'lodz');
    await pressButton('Show inactive customers');
    expect(await screen.findByText('Łódź Büro')).toBeOnTheScreen();
  });
});

describe('the record', () => {
  test('calls a contact', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderCustomersApp(customers, { path: `customers/${cafe.id}` });
    await pressButton('Call Jana Vogt');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0305550100');
  });

  test('says when it no longer exists', async () => {
    await renderCustomersApp([], { path: `customers/${cafe.id}` });
    expect(
      await screen.findByText('This record no longer exists'),
    ).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('marks each wrong field and sends nothing', async () => {
    const { listWrites } = await renderCustomersApp(customers, {
      path: 'customers/edit',
    });
    await fillField('Customer number', '1042');
    await fillField('Contact e-mail', 'jana@');
    await pressButton('Save');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(
      screen.getByText('Café Müller already has this number.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(listWrites()).toEqual([]);
  });

  test('sends only the changed field, to the contact that it belongs to', async () => {
    const route = `PATCH /contacts/${cafe.contacts[0]!.id}`;
    const { listWrites } = await renderCustomersApp(customers, {
      path: `customers/edit?customerId=${cafe.id}`,
      writeRoutes: [route],
    });
    await fillField('Phone', '030 555-0199');
    await pressButton('Save');
    await waitFor(() =>
      expect(listWrites()).toEqual([[route, { phone: '030 555-0199' }]]),
    );
  });

  test('creates a likely duplicate only after showing the existing customer', async () => {
    const { listWrites } = await renderCustomersApp(customers, {
      path: 'customers/edit',
      writeRoutes: ['POST /customers'],
    });
    await fillField('Customer name', 'cafe muller');
    await pressButton('Save');
    expect(await screen.findByText('Same name')).toBeOnTheScreen();
    expect(listWrites()).toEqual([]);
    await pressButton('Add anyway');
    await waitFor(() =>
      expect(listWrites()).toMatchObject([
        ['POST /customers', { name: 'cafe muller' }],
      ]),
    );
  });
});

test('a device with no file picker is told to import in a browser', async () => {
  await renderCustomersApp([], { path: 'customers/import' });
  expect(
    await screen.findByText(/Sign in at https:\/\/spruceline.test/),
  ).toBeOnTheScreen();
});
