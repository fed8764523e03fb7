import type { CsvSeparator } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../ui/ChoiceChips';

const SEPARATORS: CsvSeparator[] = ['comma', 'semicolon'];

interface Props {
  value: CsvSeparator;
  onChange: (value: CsvSeparator) => void;
}

export function SeparatorField(props: Props): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <ChoiceChips
      {...props}
      label={t('export.separator')}
      hint={t('export.separatorHint')}
      options={SEPARATORS.map(value => ({
        value,
        label: t(`export.${value}`),
      }))}
    />
  );
}
