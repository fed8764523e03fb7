import type { Irregularity } from '@spruceline/contract';
import { joinParts } from './joinParts';

type Classification = Pick<Irregularity, 'category' | 'severity'>;
type LabelKey =
  | `common:category.${Classification['category']}`
  | `common:severity.${Classification['severity']}`;

/** Returns, for example, "Damage · high". */
export function formatIrregularityTitle(
  { category, severity }: Classification,
  t: (key: LabelKey) => string,
): string {
  return joinParts(
    t(`common:category.${category}`),
    t(`common:severity.${severity}`).toLowerCase(),
  );
}
