import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  irregularityCategorySchema,
  type JobSummary,
} from '@spruceline/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../components/cleaner/ButtonPair';
import { PhotoField } from '../../components/cleaner/PhotoField';
import { SeverityField } from '../../components/cleaner/SeverityField';
import { bindField, bindTextField } from '../../components/form/bindField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { CATEGORY_ICONS } from '../../components/ui/domainIcons';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/useToast';
import { useLocationWatch } from '../../data/location/useLocationWatch';
import { isDraftEmpty } from './irregularityDraft';
import { useIrregularityForm } from './useIrregularityForm';

export function IrregularityForm({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { form, outcome, isDraftStored, discardDraft } = useIrregularityForm(
    job.id,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useLocationWatch(useIsFocused());

  const savedMessage = t('irregularity.saved');
  useEffect(() => {
    if (outcome === 'reported') {
      showToast(savedMessage);
    }
    if (outcome !== null) {
      navigation.goBack();
    }
  }, [outcome, navigation, showToast, savedMessage]);

  return (
    <Screen
      narrow
      title={t('irregularity.title')}
      subtitle={job.siteName}
      footer={
        <ButtonPair
          secondary={{
            label: t('common:actions.discard'),
            disabled: outcome !== null,
            onPress: isDraftEmpty(form.values)
              ? discardDraft
              : () => setIsConfirmingDiscard(true),
          }}
          primary={{ label: t('irregularity.send'), onPress: form.submitForm }}
        />
      }
    >
      <Column gap="xl">
        {!isDraftStored && (
          <Notice variant="error" message={t('irregularity.draftNotStored')} />
        )}
        <ChoiceChips
          label={t('irregularity.category')}
          options={irregularityCategorySchema.options.map(value => ({
            value,
            label: t(`common:category.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          {...bindField(form, 'category')}
        />
        <TextField
          multiline
          label={t('irregularity.description')}
          placeholder={t('irregularity.descriptionPlaceholder')}
          {...bindTextField(form, 'description')}
        />
        <SeverityField {...bindField(form, 'severity')} />
        <PhotoField {...bindField(form, 'photoFileName')} />
      </Column>
      <DiscardGuard hasChanges={!isDraftStored && outcome === null} />
      <ConfirmDialog
        destructive
        visible={isConfirmingDiscard && outcome === null}
        title={t('irregularity.discardTitle')}
        message={t('irregularity.discardMessage')}
        cancelLabel={t('common:discard.keep')}
        confirmLabel={t('irregularity.discardConfirm')}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={discardDraft}
      />
    </Screen>
  );
}
