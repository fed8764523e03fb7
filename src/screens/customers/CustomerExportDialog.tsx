import { toSafeFileName } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SeparatorField } from '../../components/form/SeparatorField';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { useShareDownload } from '../../data/core/useShareDownload';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';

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
      <SeparatorField value={separator} onChange={setSeparator} />
      {download.error && (
        <Notice variant="error" message={getErrorMessage(download.error)} />
      )}
    </ConfirmDialog>
  );
}
