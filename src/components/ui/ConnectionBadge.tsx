import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Badge } from './Badge';

const VARIANTS = {
  live: { icon: 'circle', iconSize: 8, color: 'accent' },
  reconnecting: { icon: 'rotate', color: 'inkMuted' },
  offline: { icon: 'link-slash', color: 'caution' },
} as const;

interface Props {
  status: keyof typeof VARIANTS;
  /** Epoch milliseconds. */
  offlineSince: number | null;
}

export function ConnectionBadge({ status, offlineSince }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOn, today } = useFormat();
  const label =
    status === 'offline' && offlineSince !== null
      ? t('connection.offlineSince', {
          time: formatTimeOn(offlineSince, today),
        })
      : t(`connection.${status}`);
  return (
    <View role="status" aria-label={t('connection.label')}>
      <Badge label={label} {...VARIANTS[status]} />
    </View>
  );
}
