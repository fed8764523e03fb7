import { type ImportField, importFieldSchema } from '@spruceline/contract';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { SPACE } from '../../theme/metrics';
import { BarRow } from '../ui/BarRow';
import { Select } from '../ui/Select';

interface Props {
  header: string;
  samples: string[];
  field: ImportField | null;
  disabled: boolean;
  onChange: (field: ImportField | null) => void;
}

export function ColumnMappingRow({
  header,
  samples,
  field,
  disabled,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const isWide = useIsWide();
  const select = (
    <Select<ImportField | null>
      compact
      label={header}
      icon={field ? 'arrow-right' : 'ban'}
      options={[
        { value: null, label: t('import.skip') },
        ...importFieldSchema.options.map(value => ({
          value,
          label: t(`field.${value}`),
        })),
      ]}
      value={field}
      disabled={disabled}
      onChange={onChange}
      style={isWide ? styles.beside : styles.below}
    />
  );

  return (
    <BarRow
      title={header}
      caption={joinParts(...uniq(samples))}
      numberOfLines={2}
      color={field ? 'accent' : 'inkMuted'}
      trailing={isWide && select}
    >
      {!isWide && select}
    </BarRow>
  );
}

const styles = StyleSheet.create({
  beside: { width: 260 },
  below: { marginTop: SPACE.sm, marginBottom: SPACE.xs },
});
