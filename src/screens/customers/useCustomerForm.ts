import type { Customer } from '@spruceline/contract';
import { type FormikProps, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidator } from '../../components/form/useValidator';
import {
  type Duplicate,
  findDuplicates,
} from '../../data/customers/customerSearch';
import type { RefusedCustomer } from '../../data/customers/refusedCustomers';
import { useCreateCustomer } from '../../data/customers/useCreateCustomer';
import { useCustomers } from '../../data/customers/useCustomers';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import {
  customerFormSchema,
  type CustomerFormValues,
  listCustomerChanges,
  toCustomerFormValues,
} from './customerFormValues';
import { useSaveCustomerChanges } from './useSaveCustomerChanges';

interface CustomerFormState {
  form: FormikProps<CustomerFormValues>;
  /** Not empty while the submitted form waits for `confirmCreate` or `cancelCreate`. */
  duplicates: Duplicate[];
  confirmCreate(): void;
  cancelCreate(): void;
}

/** Without `customer`, the form creates one, or corrects `refusedCustomer`. */
export function useCustomerForm(
  customer: Customer | undefined,
  refusedCustomer: RefusedCustomer | undefined,
  onSaved: (customerId: string) => void,
): CustomerFormState {
  const { t } = useTranslation('records');
  const device = useDevice();
  const [id] = useState(
    () => customer?.id ?? refusedCustomer?.id ?? device.createId(),
  );
  const [initialCustomer] = useState(customer);
  const [duplicates, setDuplicates] = useState<Duplicate[]>([]);
  const allowsDuplicateRef = useRef(customer !== undefined);
  const { customers } = useCustomers();
  const saveChanges = useSaveCustomerChanges();
  const createCustomer = useCreateCustomer();
  const saveWrite = useSaveAction();
  const validateSchema = useValidator<CustomerFormValues>(customerFormSchema);

  const form = useFormik<CustomerFormValues>({
    initialValues: toCustomerFormValues(
      initialCustomer ?? refusedCustomer?.fields,
    ),
    validate: values => {
      const number = values.number.trim();
      const owner = customers.find(
        other => other.number === number && other.id !== id,
      );
      return {
        ...(owner && { number: t('form.numberTaken', { name: owner.name }) }),
        ...validateSchema(values),
      };
    },
    onSubmit: values => {
      const foundDuplicates = allowsDuplicateRef.current
        ? []
        : findDuplicates(customers, values);
      if (foundDuplicates.length > 0) {
        setDuplicates(foundDuplicates);
        form.setSubmitting(false);
      } else {
        saveValues(values);
      }
    },
  });

  function saveValues(values: CustomerFormValues): void {
    const fields = customerFormSchema.parse(values);
    // A retry can create the refused customer while this form is open.
    const savedCustomer = initialCustomer ?? customer;
    const isSaved = savedCustomer
      ? saveChanges(
          { id, name: fields.name },
          ...listCustomerChanges(savedCustomer, fields),
        )
      : saveWrite(() => createCustomer(id, fields));
    if (isSaved) {
      onSaved(id);
    } else {
      form.setSubmitting(false);
    }
  }

  return {
    form,
    duplicates,
    confirmCreate() {
      setDuplicates([]);
      allowsDuplicateRef.current = true;
      form.handleSubmit();
    },
    cancelCreate: () => setDuplicates([]),
  };
}
