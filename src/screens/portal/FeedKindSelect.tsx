import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionSelect } from '../../components/ui/SectionSelect';
import { FEED_KINDS, type FeedKind } from '../../data/portal/useFeed';

interface Props {
  kind: FeedKind;
  /** Receives undefined for `all`, which keeps the default out of the URL. */
  onChange: (kind: FeedKind | undefined) => void;
}

export function FeedKindSelect({ kind, onChange }: Props): ReactNode {
  const { t } = useTranslation('portal');
  return (
    <SectionSelect
      label={t('feed.filter')}
      options={FEED_KINDS.map(value => ({
        value,
        label: t(`feed.kind.${value}`),
      }))}
      value={kind}
      onChange={value => onChange(value === 'all' ? undefined : value)}
    />
  );
}
