import { formatPosition } from '@spruceline/contract';
import type { FormikProps } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../components/customers/FormSection';
import { bindTextField } from '../../components/form/bindField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useFindAddress } from '../../data/location/useFindAddress';
import { useRequestPosition } from '../../data/location/useRequestPosition';
import { useDevice } from '../../device/DeviceContext';
import { parsePosition } from './positionText';
import { PositionView } from './PositionView';
import type { SiteFormValues } from './siteFormValues';

type LocatingProblem = 'denied' | 'unavailable' | 'noAddress';

export function LocationSection({
  form,
}: {
  form: FormikProps<SiteFormValues>;
}): ReactNode {
  const { t } = useTranslation('records');
  const { openSystemSettings } = useDevice();
  const requestPosition = useRequestPosition();
  const findAddress = useFindAddress();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<LocatingProblem>();
  const position = parsePosition(form.values.position);
  const isProblemSolved = problem === 'noAddress' && form.values.address !== '';

  async function fillFromGps(): Promise<LocatingProblem | undefined> {
    const result = await requestPosition();
    if (result.status !== 'found') {
      return result.status;
    }
    await form.setFieldValue('position', formatPosition(result.position));
    const address = await findAddress(result.position);
    if (address === null) {
      return 'noAddress';
    }
    // A typed address is kept.
    await form.setValues(values => ({
      ...values,
      address: values.address || address,
    }));
    return undefined;
  }

  async function locateSite(): Promise<void> {
    setProblem(undefined);
    setIsLocating(true);
    setProblem(await fillFromGps());
    setIsLocating(false);
  }

  return (
    <FormSection title={t('site.location')}>
      <TextField
        label={t('field.address')}
        autoComplete="off"
        {...bindTextField(form, 'address')}
      />
      <TextField
        icon="location-dot"
        label={t('field.position')}
        placeholder={t('position.placeholder')}
        hint={t(position ? 'position.ring' : 'position.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...bindTextField(form, 'position')}
      />
      <Button
        compact
        variant="outline"
        icon="location-crosshairs"
        label={t('position.useCurrent')}
        loading={isLocating}
        onPress={locateSite}
      />
      {problem && !isProblemSolved && (
        <Notice
          variant="warning"
          message={t(`position.${problem}`)}
          action={
            problem === 'denied' && openSystemSettings
              ? {
                  label: t('position.openSettings'),
                  onPress: openSystemSettings,
                }
              : undefined
          }
        />
      )}
      {position && <PositionView position={position} />}
    </FormSection>
  );
}
