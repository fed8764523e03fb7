import type { RecordDifference } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { BarRow } from '../ui/BarRow';
import { FieldChange } from './FieldChange';

const ACTIONS = {
  created: { verb: 'create', color: 'accent' },
  updated: { verb: 'update', color: 'info' },
  removed: { verb: 'delete', color: 'danger' },
} as const;

export function DifferenceRow({
  difference,
}: {
  difference: RecordDifference;
}): ReactNode {
  const { t } = useTranslation('records');
  const { action, recordType, recordName, fields } = difference;
  const { verb, color } = ACTIONS[action];
  // The title already names a created or removed record.
  const listedFields = fields.filter(
    ({ field }) => action === 'updated' || field !== 'name',
  );

  return (
    <BarRow
      color={color}

      title={joinParts(t(`write.${verb}_${recordType}`), recordName)}
    >
      {listedFields.map(fieldDifference => (
        <FieldChange
          key={fieldDifference.field}
          difference={fieldDifference}
          action={action}
        />
      ))}
    </BarRow>
  );
}
