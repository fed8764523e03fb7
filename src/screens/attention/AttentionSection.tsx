import type { Attention, AttentionGroup } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShowMore } from '../../components/office/ShowMore';
import type { IconName } from '../../components/ui/Icon';
import { SectionCard } from '../../components/ui/SectionCard';
import { Text } from '../../components/ui/Text';

const INITIAL_ROW_COUNT = 5;

export const ATTENTION_ICONS: Record<keyof Attention, IconName> = {
  irregularities: 'triangle-exclamation',
  syncProblems: 'rotate',
  failedUploads: 'cloud-arrow-up',
  missingReports: 'circle-question',
  timeChecks: 'clock',
};

interface Props<Item> {
  kind: keyof Attention;
  group: AttentionGroup<Item>;
  renderItem: (item: Item) => ReactNode;
}

export function AttentionSection<Item>({
  kind,
  group: { count, items },
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useTranslation('office');
  if (count === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t(`attention.kind.${kind}`)}
      icon={ATTENTION_ICONS[kind]}
      caption={String(count)}
    >
      <ShowMore
        items={items}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={renderItem}
      />
      {count > items.length && (
        <Text variant="caption" align="center">
          {t('attention.unlisted', { count: count - items.length })}
        </Text>
      )}
    </SectionCard>
  );
}
