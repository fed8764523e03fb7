import type { JobSummary } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { useMarkInvoiced } from '../../data/office/useMarkInvoiced';
import { useIsWide } from '../../hooks/useIsWide';
import { useSaveAction } from '../../hooks/useSaveAction';

interface Props {
  customerId: string;
  jobs: JobSummary[];
  /** False while `jobs` lacks a page. */
  isComplete: boolean;
}

export function InvoiceFooter({
  customerId,
  jobs,
  isComplete,
}: Props): ReactNode {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const saveWrite = useSaveAction();
  const markInvoiced = useMarkInvoiced(customerId);
  const [markedJobs, setMarkedJobs] = useState<JobSummary[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const openJobs = jobs.filter(job => !job.invoiced);
  const buttonProps = {
    disabled: !isComplete || jobs.length === 0,
    style: isWide && styles.wideButton,
  };

  function setInvoiced(targetJobs: JobSummary[], invoiced: boolean): void {
    setIsConfirming(false);
    if (saveWrite(() => markInvoiced(targetJobs, invoiced))) {
      setMarkedJobs(invoiced ? targetJobs : []);
    }
  }

  if (openJobs.length === 0 && markedJobs.length > 0) {
    return (
      <Notice
        variant="success"
        message={t('invoice.marked', { count: markedJobs.length })}
        action={{
          label: t('invoice.undo'),
          onPress: () => setInvoiced(markedJobs, false),
        }}
      />
    );
  }
  if (openJobs.length > 0 || jobs.length === 0) {
    return (
      <Button
        {...buttonProps}
        icon="file-invoice"
        label={t('invoice.mark', { count: openJobs.length })}
        onPress={() => setInvoiced(openJobs, true)}
      />
    );
  }
  return (
    <>
      <Button
        {...buttonProps}
        variant="outline"
        icon="rotate-left"
        label={t('invoice.unmark')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('invoice.unmarkTitle', { count: jobs.length })}
        message={t('invoice.unmarkMessage')}
        confirmLabel={t('invoice.unmark')}
        onConfirm={() => setInvoiced(jobs, false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end' } });
