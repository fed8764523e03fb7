import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Job } from '@spruceline/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonPair } from '../../components/cleaner/ButtonPair';
import { ReasonDialog } from '../../components/cleaner/ReasonDialog';
import { bindTextField } from '../../components/form/bindField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Screen } from '../../components/layout/Screen';
import { SignaturePad } from '../../components/signature/SignaturePad';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { FieldErrorText } from '../../components/ui/FieldErrorText';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/useToast';
import { useLocationWatch } from '../../data/location/useLocationWatch';
import { useOpenTab } from '../../hooks/useOpenTab';
import { FinishTimeDialog } from './FinishTimeDialog';
import { useFinishTime } from './useFinishTime';
import { useSignatureForm } from './useSignatureForm';
import { WorkSummary } from './WorkSummary';

const SKIP_REASON_KEYS = ['nobodyOnSite', 'declined', 'notRequired'] as const;

export function SignatureForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const showToast = useToast();
  const finishTime = useFinishTime(job);
  const signature = useSignatureForm(job.id, finishTime.chosenAt);
  const { form, isCompleted } = signature;
  const [isSkipping, setIsSkipping] = useState(false);
  useLocationWatch(useIsFocused());

  const completedMessage = t('signature.completed');
  useEffect(() => {
    if (isCompleted) {
      openTab('Today');
      showToast(completedMessage);
    }
  }, [isCompleted, openTab, showToast, completedMessage]);

  const nameField = bindTextField(form, 'signerName');
  const contactName = job.contact?.name ?? '';

  return (
    <Screen
      narrow
      title={t('signature.title')}
      subtitle={job.siteName}
      footer={
        <>
          {signature.isSignatureMissing && (
            <FieldErrorText message={t('signature.missing')} />
          )}
          <ButtonPair
            secondary={{
              label: t('common:actions.clear'),
              icon: 'eraser',
              onPress: signature.clearStrokes,
            }}
            primary={{
              label: t('common:actions.confirm'),
              loading: form.isSubmitting || isCompleted,
              onPress: form.submitForm,
            }}
          />
        </>
      }
    >
      <WorkSummary job={job} finishedAt={finishTime.previewAt} />
      <TextField
        label={t('signature.signerName')}
        icon="user"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...nameField}
        trailing={
          contactName !== '' &&
          nameField.value === '' && (
            <View style={styles.suggestion}>
              <Chip
                icon="plus"
                label={contactName}
                onPress={() => nameField.onChangeText(contactName)}
              />
            </View>
          )
        }
      />
      <SignaturePad
        ref={signature.padRef}
        strokes={signature.strokes}
        hasError={signature.isSignatureMissing}
        onAddStroke={signature.addStroke}
      />
      <Button
        compact
        variant="text"
        label={t('skip.action')}
        onPress={() => setIsSkipping(true)}
      />
      <DiscardGuard
        hasChanges={
          (form.dirty || signature.strokes.length > 0) && !isCompleted
        }
      />
      {isSkipping && (
        <ReasonDialog
          title={t('skip.title')}
          message={t('skip.message')}
          presets={SKIP_REASON_KEYS.map(key => t(`skip.reasons.${key}`))}
          confirmLabel={t('skip.confirm')}
          onSubmit={signature.skipSignature}
          onClose={() => setIsSkipping(false)}
        />
      )}
      {job.startedAt !== null && finishTime.idleSince !== null && (
        <FinishTimeDialog
          startedAt={job.startedAt}
          lastEntryAt={finishTime.idleSince}
          now={finishTime.previewAt}
          onChoose={finishTime.chooseTime}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestion: { maxWidth: '55%' },
});
