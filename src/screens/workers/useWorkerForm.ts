import { createUserSchema, type User } from '@spruceline/contract';
import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { useValidator } from '../../components/form/useValidator';
import { useToast } from '../../components/ui/useToast';
import { useSession } from '../../data/account/useSession';
import { useConnection } from '../../data/core/useConnection';
import { useIsLastAdmin, useUsers } from '../../data/workers/useUsers';
import { useWorkerActions } from '../../data/workers/useWorkerActions';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useLanguage } from '../../i18n/useLanguage';

const formSchema = createUserSchema
  .pick({ name: true, email: true, role: true, language: true })
  .required();
type Values = z.infer<typeof formSchema>;

/** Without `worker`, the form invites a new one. */
export function useWorkerForm(
  worker: User | undefined,
  onSaved: (workerId: string) => void,
): FormikProps<Values> {
  const { t } = useTranslation(['workers', 'problems']);
  const device = useDevice();
  const language = useLanguage();
  const [id] = useState(() => worker?.id ?? device.createId());
  const [initialValues] = useState<Values>(
    worker ?? { name: '', email: '', role: 'cleaner', language },
  );
  const { users } = useUsers();
  const isLastAdmin = useIsLastAdmin(id);
  const { canSendMail } = useSession().server;
  const isOnline = useConnection().status === 'live';
  const { inviteWorker, updateWorker } = useWorkerActions();
  const validateSchema = useValidator<Values>(formSchema);
  const saveWrite = useSaveAction();
  const showToast = useToast();

  function isEmailTaken(text: string): boolean {
    const email = formSchema.shape.email.safeParse(text).data;
    return users.some(user => user.email === email && user.id !== id);
  }

  function enqueueValues(values: Values): void {
    if (worker !== undefined) {
      updateWorker(worker, pickChangedFields(values, initialValues));
      return;
    }
    inviteWorker({ id, ...values });
    if (canSendMail) {
      showToast(
        isOnline
          ? t('invitation.sent', { email: values.email })
          : t('invitation.queued'),
      );
    }
  }

  return useFormik({
    initialValues,
    validate: values => ({
      ...(isEmailTaken(values.email) && { email: t('problems:email_taken') }),
      ...(isLastAdmin &&
        values.role !== 'admin' && { role: t('problems:last_admin') }),
      ...validateSchema(values),
    }),
    onSubmit: (values, { setSubmitting }) => {
      if (saveWrite(() => enqueueValues(formSchema.parse(values)))) {
        onSaved(id);
      } else {
        setSubmitting(false);
      }
    },
  });
}
