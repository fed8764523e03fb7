import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../types/routes/params';
import { IrregularityDetail } from './IrregularityDetail';

export function IrregularityScreen({
  route,
}: StackScreenProps<'Irregularity'>): ReactNode {
  const { irregularityId } = route.params;
  return (
    <IrregularityDetail key={irregularityId} irregularityId={irregularityId} />
  );
}
