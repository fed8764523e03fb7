import { type CsvSeparator, toSafeFileName } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { useShareDownload } from '../../data/core/useShareDownload';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';

const SEPARATORS: CsvSeparator[] = ['comma', 'semicolon'];

export function CustomerExportDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('records');
  const { csvSeparator, today } = useFormat();
  const getErrorMessage = useErrorMessage();
  const download = useShareDownload();
  const [separator, setSeparator] = useState(csvSeparator);

  function exportCustomers(): void {
    download.mutate(
      {
        path: '/customers/export.csv',
        params: { separator },
        fileName: toSafeFileName(`${t('list.title')} ${today}`, 'csv'),
        mimeType: 'text/csv',
      },
      { onSuccess: onClose },
    );
  }

  return (
    <ConfirmDialog
      title={t('export.title')}
      message={t('export.message')}
      confirmLabel={t('list.export')}
      loading={download.isPending}
      onConfirm={exportCustomers}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('export.separator')}
        hint={t('export.separatorHint')}
        options={SEPARATORS.map(value => ({
          value,
          label: t(`export.${value}`),
        }))}
        value={separator}
        onChange={setSeparator}
      />
      {download.error && (
        <Notice variant="error" message={getErrorMessage(download.error)} />
      )}
    </ConfirmDialog>
  );
}
