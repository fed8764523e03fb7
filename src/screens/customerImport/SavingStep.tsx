import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CardHeader } from '../../components/ui/CardHeader';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ImportFrame } from './ImportFrame';

interface Props {
  savedCount: number;
  totalCount: number;
}

export function SavingStep({ savedCount, totalCount }: Props): ReactNode {
  const { t } = useTranslation('records');
  return (
    <ImportFrame>
      <Card>
        <CardHeader
          leading={<Avatar icon="file-import" />}
          title={t('import.saving')}
          caption={t('import.progress', {
            saved: savedCount,
            total: totalCount,
          })}
        />
        <ProgressBar
          label={t('import.saving')}
          value={savedCount}
          max={totalCount}
        />
      </Card>
    </ImportFrame>
  );
}
