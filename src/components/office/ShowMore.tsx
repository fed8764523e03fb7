import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

const STEP_COUNT = 50;

interface Props<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Must set a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Bounds the rows that a card mounts, where a virtualised list cannot be nested. */
export function ShowMore<Item>({
  items,
  initialCount,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useTranslation('office');
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(STEP_COUNT, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          compact
          variant="text"
          label={t('showMore', { count: nextCount })}
          onPress={() => setShownCount(shownCount + STEP_COUNT)}
        />
      )}
    </>
  );
}
