import type { Customer, Site } from '@spruceline/contract';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LongForm } from '../../components/customers/LongForm';
import { bindTextField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { TextField } from '../../components/ui/TextField';
import { useDevice } from '../../device/DeviceContext';
import { useSaveCustomerChanges } from '../customers/useSaveCustomerChanges';
import { AreasSection } from './AreasSection';
import { LocationSection } from './LocationSection';
import { parsePosition } from './positionText';
import {
  listSiteChanges,
  siteFormSchema,
  type SiteFormValues,
  toSiteFormValues,
} from './siteFormValues';

interface Props {
  customer: Customer;
  site: Site | undefined;
  /** The area that is expanded when the form opens. */
  initialAreaId: string | undefined;
  onSaved: (siteId: string) => void;
}

export function SiteForm({
  customer,
  site,
  initialAreaId,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const device = useDevice();
  const [id] = useState(() => site?.id ?? device.createId());
  const [initialSite] = useState(site);
  const saveChanges = useSaveCustomerChanges();
  const validateSchema = useValidator<SiteFormValues>(siteFormSchema);

  const form = useFormik<SiteFormValues>({
    initialValues: toSiteFormValues(initialSite),
    validate: values => ({
      ...(values.position.trim() !== '' &&
        !parsePosition(values.position) && { position: t('position.invalid') }),
      ...validateSchema(values),
    }),
    onSubmit: (values, { setSubmitting }) => {
      if (
        saveChanges(
          customer,
          ...listSiteChanges(id, initialSite, siteFormSchema.parse(values)),
        )
      ) {
        onSaved(id);
      } else {
        setSubmitting(false);
      }
    },
  });

  // Someone who came to edit an area finds it without scrolling.
  const showsAreasFirst = initialAreaId !== undefined;
  const areasSection = (
    <AreasSection form={form} initialAreaId={initialAreaId} />
  );

  return (
    <LongForm form={form} title={t(site ? 'site.edit' : 'site.newTitle')}>
      {showsAreasFirst && areasSection}
      <TextField
        label={t('field.siteName')}
        autoFocus={!site}
        autoCapitalize="words"
        {...bindTextField(form, 'name')}
      />
      <LocationSection form={form} />
      {!showsAreasFirst && areasSection}
      <TextField
        multiline
        label={t('field.accessNotes')}
        hint={t('site.accessHint')}
        {...bindTextField(form, 'accessNotes')}
      />
    </LongForm>
  );
}
