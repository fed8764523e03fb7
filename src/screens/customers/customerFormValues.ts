import {
  type Customer,
  customerFieldsSchema,
  hasContactDetails,
  type UpdateCustomer,
} from '@spruceline/contract';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import type { CustomerChange } from '../../data/customers/customerWrites';

export const customerFormSchema = customerFieldsSchema
  .omit({ active: true })
  .extend({ number: customerFieldsSchema.shape.number.unwrap() });

export type CustomerFormValues = Record<
  keyof typeof customerFormSchema.shape,
  string
>;

export function toCustomerFormValues(
  customer?: UpdateCustomer,
): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    number: customer?.number ?? '',
    contactName: customer?.contactName ?? '',
    contactEmail: customer?.contactEmail ?? '',
    phone: customer?.phone ?? '',
    billingAddress: customer?.billingAddress ?? '',
    orderReference: customer?.orderReference ?? '',
    notes: customer?.notes ?? '',
  };
}

/** `customer` is the record as it was when the form opened. */
export function listCustomerChanges(
  customer: Customer,
  values: CustomerFormValues,
): CustomerChange[] {
  const changedFields = pickChangedFields(
    values,
    toCustomerFormValues(customer),
  );
  const [mainContact] = customer.contacts;
  if (!mainContact) {
    return [{ type: 'update_customer', fields: changedFields }];
  }
  // The contact is addressed by id, because a colleague may choose another main contact meanwhile.
  const { contactName, contactEmail, phone, ...customerFields } = changedFields;
  const contactValues = {
    name: values.contactName,
    email: values.contactEmail,
    phone: values.phone,
  };
  const { id } = mainContact;
  return [
    { type: 'update_customer', fields: customerFields },
    hasContactDetails(contactValues)
      ? {
          type: 'update_contact',
          id,
          fields: pickChangedFields(contactValues, mainContact),
        }
      : { type: 'delete_contact', id },
  ];
}
