import { type MinutesQuery, toSafeFileName } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SeparatorField } from '../../components/form/SeparatorField';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { useShareDownload } from '../../data/core/useShareDownload';
import { joinParts } from '../../i18n/joinParts';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useFilterLabels } from './useFilterLabels';

const EXPORT_KINDS = ['minutes', 'jobs', 'timesheet'] as const;

interface Props {
  filter: MinutesQuery;
  disabled: boolean;
}

export function ExportButton({ filter, disabled }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const getErrorMessage = useErrorMessage();
  const { names, period } = useFilterLabels(filter);
  const language = useLanguage();
  const download = useShareDownload();
  const [separator, setSeparator] = useState(useFormat().csvSeparator);
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(): void {
    setIsOpen(false);
    download.reset();
  }

  return (
    <>
      <Button
        compact
        icon="download"
        label={t('export.action')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('export.title')}
        message={joinParts(...names, period)}
        onClose={closeDialog}
        actions={
          <Button
            compact
            variant="outline"
            label={t('common:actions.close')}
            onPress={closeDialog}
          />
        }
      >
        {EXPORT_KINDS.map(kind => {
          const title = t(`export.${kind}.title`);
          const path = `/reports/${kind}.csv`;
          const isLatest = download.variables?.path === path;
          const fileName = toSafeFileName(
            [title, ...names, filter.from, filter.to].join(' '),
            'csv',
          );
          return (
            <BarRow
              key={kind}
              title={title}
              caption={
                isLatest && download.isPending
                  ? t('export.preparing')
                  : t(`export.${kind}.caption`)
              }
              icon={
                isLatest && download.isSuccess ? 'circle-check' : 'download'
              }
              disabled={download.isPending}
              onPress={() =>
                download.mutate({
                  path,
                  params: { ...filter, separator, language },
                  fileName,
                  mimeType: 'text/csv',
                })
              }
            />
          );
        })}
        {download.isError && (
          <Notice variant="error" message={getErrorMessage(download.error)} />
        )}
        <SeparatorField value={separator} onChange={setSeparator} />
      </Dialog>
    </>
  );
}
