import type { ImportProblem } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { BarRow } from '../ui/BarRow';

export function ImportProblemRow({
  problem,
}: {
  problem: ImportProblem;
}): ReactNode {
  const { t } = useTranslation('records');
  const { row, code, field, value, customerName } = problem;
  return (
    <BarRow
      color="caution"
      icon="triangle-exclamation"
      title={
        code === 'other_sheet'
          ? value
          : joinParts(t('import.row', { count: 1, rows: row }), customerName)
      }
      caption={t(`import.problem.${code}`, {
        field: field && t(`field.${field}`),
        value,
      })}
    />
  );
}
