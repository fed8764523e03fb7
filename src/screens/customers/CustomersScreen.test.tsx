import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CUSTOMER } from '../../../test/support/adminFixtures';
import { createTestCustomer } from '../../../test/support/createTestCustomer';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';
import { createProblemResponse } from '../../../test/support/StubServer';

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
    await renderAdminApp('customers', {
      customers,
      routes: { 'GET /customers/activity': { customers: [activity] } },
    });
    expect(await screen.findByText('6 jobs')).toBeOnTheScreen();
    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  test('leads to a match among the inactive customers', async () => {
    await renderAdminApp('customers', { customers });
    await fillField('Search customers', 'lodz');
    await pressButton('Show inactive customers');
    expect(await screen.findByText('Łódź Büro')).toBeOnTheScreen();
  });
});

describe('the record', () => {
  test('calls a contact', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderAdminApp(`customers/${cafe.id}`, { customers });
    await pressButton('Call Jana Vogt');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0305550100');
  });

  test('a refused invitation does not hold up a new job for the customer', async () => {
    const { contacts } = createTestCustomer({
      name: CUSTOMER.name,
      contactName: 'Jana Vogt',
      contactEmail: 'jana@example.com',
    });
    const customer = {
      ...cafe,
      ...CUSTOMER,
      contacts: [{ ...contacts[0], customerId: CUSTOMER.id }],
    };
    const { server } = await renderAdminApp(`customers/${customer.id}`, {
      customers: [customer],
      routes: { 'POST /users': createProblemResponse('email_taken') },
    });
    await pressButton(/^Invite Jana Vogt/);
    await pressDialogButton('Invite');
    await server.waitForRequestBody('POST /users');

    await pressControl('tab', 'Jobs');
    await pressButton(/^Plan/);
    await pressButton('Save');

    expect(await server.waitForRequestBody('POST /jobs')).toMatchObject({
      siteId: CUSTOMER.sites[0].id,
    });
  });

  test('says when it no longer exists', async () => {
    await renderAdminApp(`customers/${cafe.id}`, { customers: [] });
    expect(
      await screen.findByText('This record no longer exists'),
    ).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('marks each wrong field and sends nothing', async () => {
    const { server } = await renderAdminApp('customers/edit', { customers });
    await fillField('Customer number', '1042');
    await fillField('Contact e-mail', 'jana@');
    await pressButton('Save');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(
      screen.getByText('Café Müller already has this number.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(server.listWrites()).toEqual([]);
  });

  test('sends only the changed field, to the contact that it belongs to', async () => {
    const route = `PATCH /contacts/${cafe.contacts[0]!.id}`;
    const { server } = await renderAdminApp(
      `customers/edit?customerId=${cafe.id}`,
      { customers, routes: { [route]: {} } },
    );
    await fillField('Phone', '030 555-0199');
    await pressButton('Save');
    await waitFor(() =>
      expect(server.listWrites()).toEqual([[route, { phone: '030 555-0199' }]]),
    );
  });

  test('creates a likely duplicate only after showing the existing customer', async () => {
    const { server } = await renderAdminApp('customers/edit', {
      customers,
      routes: { 'POST /customers': {} },
    });
    await fillField('Customer name', 'cafe muller');
    await pressButton('Save');
    expect(await screen.findByText('Same name')).toBeOnTheScreen();
    expect(server.listWrites()).toEqual([]);
    await pressButton('Add anyway');
    await waitFor(() =>
      expect(server.listWrites()).toMatchObject([
        ['POST /customers', { name: 'cafe muller' }],
      ]),
    );
  });
});

test('a device with no file picker is told to import in a browser', async () => {
  await renderAdminApp('customers/import', { customers: [] });
  expect(
    await screen.findByText(/Sign in at https:\/\/spruceline.test/),
  ).toBeOnTheScreen();
});
