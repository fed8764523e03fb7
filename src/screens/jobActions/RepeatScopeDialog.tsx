import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useFormat } from '../../i18n/useFormat';

interface Props {
  job: JobSummary;
  action: 'edit' | 'cancel';
  onSelectJob: () => void;
  onSelectRepeat: () => void;
  onClose: () => void;
}

/** Asks whether an action applies to one job of a repeat, or to all later ones too. */
export function RepeatScopeDialog({
  job,
  action,
  onSelectJob,
  onSelectRepeat,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const date = useFormat().formatDate(job.date, 'long');
  const options = [
    { title: t('scope.job'), caption: date, onSelect: onSelectJob },
    {
      title: t('scope.repeat'),
      caption: t(`scope.${action}.repeatHint`),
      onSelect: onSelectRepeat,
    },
  ];
  return (
    <Dialog
      title={t(`scope.${action}.title`)}
      message={t('scope.message')}
      onClose={onClose}
      actions={
        <Button
          compact
          variant="outline"
          label={t('common:actions.back')}
          onPress={onClose}
        />
      }
    >
      <Column gap="sm">
        {options.map(({ onSelect, ...texts }) => (
          <BarRow
            key={texts.title}
            {...texts}
            color={action === 'cancel' ? 'danger' : 'accent'}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </Column>
    </Dialog>
  );
}
