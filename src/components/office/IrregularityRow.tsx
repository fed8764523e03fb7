import type { Irregularity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIrregularityTitle } from '../../i18n/formatIrregularityTitle';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { CATEGORY_ICONS, SEVERITY_COLORS } from '../ui/domainIcons';
import { Text } from '../ui/Text';

interface Props {
  irregularity: Irregularity;
  now: number;
  showsDescription?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export function IrregularityRow({
  irregularity,
  now,
  showsDescription,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation(['common']);
  const { formatTimeAgo } = useFormat();
  const { category, severity, resolved } = irregularity;
  return (
    <BarRow
      {...rowProps}
      title={formatIrregularityTitle(irregularity, t)}
      caption={joinParts(
        irregularity.siteName,
        formatTimeAgo(irregularity.at, now),
      )}
      color={resolved ? 'accent' : SEVERITY_COLORS[severity]}
      icon={resolved ? 'circle-check' : CATEGORY_ICONS[category]}
      numberOfLines={2}
    >
      {showsDescription && (
        <Text variant="caption" color="ink" numberOfLines={2}>
          {irregularity.description}
        </Text>
      )}
    </BarRow>
  );
}
