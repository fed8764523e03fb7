import { Text } from '@react-pdf/renderer';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { COLORS } from './theme';

interface Props {
  /** Empty parts are omitted. */
  parts: (string | false | null)[];
  color?: string;
  fontSize?: number;
}

export function Caption({
  parts,
  color = COLORS.inkMuted,
  fontSize = 8,
}: Props): ReactNode {
  return <Text style={{ color, fontSize }}>{compact(parts).join(' · ')}</Text>;
}
