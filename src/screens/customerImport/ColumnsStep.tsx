import {
  hasNameColumn,
  type ImportColumns,
  type ImportMapping,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnMappingRow } from '../../components/customerImport/ColumnMappingRow';
import { Avatar } from '../../components/ui/Avatar';
import { CardHeader } from '../../components/ui/CardHeader';
import { SectionCard } from '../../components/ui/SectionCard';
import { joinParts } from '../../i18n/joinParts';
import { ImportFrame } from './ImportFrame';

interface Props {
  fileName: string;
  table: ImportColumns;
  mapping: ImportMapping;
  onMappingChange: (mapping: ImportMapping) => void;
  isLoading: boolean;
  error: unknown;
  onContinue: () => void;
  onBack: () => void;
}

export function ColumnsStep({
  fileName,
  table,
  mapping,
  onMappingChange,
  isLoading,
  error,
  onContinue,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common', 'problems']);
  const filledColumns = table.columns
    .map((column, index) => ({ ...column, index }))
    .filter(column => column.samples.length > 0);
  const mappedCount = filledColumns.filter(
    ({ index }) => mapping[index],
  ).length;
  const canContinue = hasNameColumn(mapping);

  return (
    <ImportFrame
      step="columns"
      error={error}
      warning={canContinue ? undefined : t('problems:import_no_name_column')}
      secondaryAction={{
        label: t('common:actions.back'),
        'aria-label': t('import.previousStep'),
        onPress: onBack,
      }}
      primaryAction={{
        label: t('common:actions.continue'),
        disabled: !canContinue,
        loading: isLoading,
        onPress: onContinue,
      }}
    >
      <CardHeader
        leading={<Avatar icon="table" />}
        title={fileName}
        caption={joinParts(
          t('count.rows', { count: table.rowCount }),
          t('import.headerRow', { row: table.headerRow }),
        )}
      />
      <SectionCard
        title={t('import.columnsTitle')}
        caption={t('import.columnCount', {
          mapped: mappedCount,
          total: filledColumns.length,
        })}
      >
        {filledColumns.map(({ header, samples, index }) => (
          <ColumnMappingRow
            key={index}
            header={header || t('import.unnamedColumn', { number: index + 1 })}
            samples={samples}
            field={mapping[index] ?? null}
            // The import must use the mapping that is being previewed.
            disabled={isLoading}
            onChange={field =>
              onMappingChange(
                mapping.map((other, otherIndex) =>
                  otherIndex === index ? field : other,
                ),
              )
            }
          />
        ))}
      </SectionCard>
    </ImportFrame>
  );
}
