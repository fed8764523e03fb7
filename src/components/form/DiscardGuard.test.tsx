import { screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { fillField, pressButton } from '../../../test/support/interactions';
import { renderAdminApp } from '../../../test/support/renderAdminApp';

const QUESTION = 'Discard your changes?';
const FIELD_LABEL = 'Customer name';

function openForm(device = createMemoryDevice()) {
  return renderAdminApp('customers/edit', { customers: [], device });
}

async function openChangedForm(device = createMemoryDevice()) {
  await openForm(device);
  await fillField(FIELD_LABEL, 'Corn Exchange');
}

test('Back leaves an unchanged form without asking', async () => {
  await openForm();

  await pressButton('Back');

  expect(
    screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true }),
  ).toBeNull();
});

test('Keep editing returns to the typed text', async () => {
  await openChangedForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByDisplayValue('Corn Exchange')).toBeOnTheScreen();
});

test('Discard leaves the form', async () => {
  await openChangedForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true }),
  ).toBeNull();
});

test('Save leaves the form without asking', async () => {
  await openChangedForm();

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Edit customer' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('closing the page is guarded only while the form has changes', async () => {
  const releaseGuard = jest.fn();
  const guardUnload = jest.fn(() => releaseGuard);
  await openForm(Object.assign(createMemoryDevice(), { guardUnload }));
  expect(guardUnload).not.toHaveBeenCalled();

  await fillField(FIELD_LABEL, 'Corn Exchange');
  expect(guardUnload).toHaveBeenCalledTimes(1);
  expect(releaseGuard).not.toHaveBeenCalled();

  await fillField(FIELD_LABEL, '');
  expect(releaseGuard).toHaveBeenCalledTimes(1);
});
