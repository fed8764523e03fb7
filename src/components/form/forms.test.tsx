import { emailSchema, idSchema, nameSchema } from '@spruceline/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { useFormik } from 'formik';
import * as z from 'zod';
import { pressButton } from '../../../test/support/interactions';
import { renderUi } from '../../../test/support/renderUi';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { DateRangeField } from '../ui/DateRangeField';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';
import { bindField, bindTextField } from './bindField';
import { useValidator } from './useValidator';

const SITE_ID = '0b1f6a52-7d3c-4e0a-9a57-3f2f1f0c8d11';
const schema = z.object({
  name: nameSchema,
  email: emailSchema,
  siteId: idSchema,
});

function ContactForm(values) {
  const form = useFormik({
    initialValues: {
      name: 'Maya',
      email: 'r&d@example.com',
      siteId: SITE_ID,
      ...values,
    },
    validate: useValidator(schema),
    onSubmit: jest.fn(),
  });
  return (
    <>
      <TextField label="Name" {...bindTextField(form, 'name')} />
      <TextField label="E-mail" {...bindTextField(form, 'email')} />
      <Select label="Site" options={[]} {...bindField(form, 'siteId')} />
      <Button label="Save" onPress={form.submitForm} />
    </>
  );
}

test.each([
  [{ name: 'x'.repeat(201) }, 'Use at most 200 characters.'],
  [{ email: 'maya' }, 'Enter an e-mail address like name@example.com.'],
  [{ siteId: null }, 'This is required.'],
])('translates field error %#', async (values, expectedMessage) => {
  await renderUi(<ContactForm {...values} />);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a range can be picked backwards, across months', async () => {
  const onChange = jest.fn();
  await renderUi(
    <DateRangeField
      label="Period"
      value={{ from: '2028-03-10', to: '2028-03-12' }}
      onChange={onChange}
    />,
  );

  await pressButton(/^Period/);
  await pressButton(/\b5 March 2028/);
  await pressButton('Previous month');
  await pressButton(/29 February 2028/);

  expect(onChange.mock.calls).toEqual([
    [{ from: '2028-02-29', to: '2028-03-05' }],
  ]);
});

test('days before minDate cannot be picked', async () => {
  await renderUi(
    <DateField
      label="Date"
      value="2028-03-10"
      minDate="2028-03-10"
      onChange={jest.fn()}
    />,
  );

  await pressButton(/^Date/);

  expect(screen.getByRole('button', { name: /\b9 March 2028/ })).toBeDisabled();
});

test('a long menu is searched regardless of case and accents', async () => {
  const options = ['Café Müller', ...'abcdefgh'].map(label => ({
    value: label,
    label,
  }));
  await renderUi(
    <Select
      label="Customer"
      options={options}
      value={null}
      onChange={jest.fn()}
    />,
  );
  await pressButton(/^Customer/);

  await userEvent.type(screen.getByLabelText('Search'), 'cafe mul');

  expect(screen.getByRole('radio')).toHaveTextContent('Café Müller');
});
