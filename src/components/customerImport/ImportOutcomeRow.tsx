import type { ImportOutcome } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { DifferencesHeading } from '../customers/DifferencesHeading';
import { BarRow } from '../ui/BarRow';

const MAX_LISTED_ROWS = 5;

/** An updated customer is a heading, which its differences follow. */
export function ImportOutcomeRow({
  outcome,
}: {
  outcome: ImportOutcome;
}): ReactNode {
  const { t } = useTranslation('records');
  const { action, rows, name, contactCount, siteCount } = outcome;
  const rowList =
    rows.slice(0, MAX_LISTED_ROWS).join(', ') +
    (rows.length > MAX_LISTED_ROWS ? ' …' : '');
  const rowsText = t('import.row', { count: rows.length, rows: rowList });

  return action === 'created' ? (
    <BarRow
      icon="plus"
      title={name}
      caption={joinParts(
        rowsText,
        t('count.contacts', { count: contactCount }),
        t('count.sites', { count: siteCount }),
      )}
    />
  ) : (
    <DifferencesHeading title={name} caption={rowsText} />
  );
}
