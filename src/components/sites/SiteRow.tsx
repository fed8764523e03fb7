import type { Site, SiteActivity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { BarRow } from '../ui/BarRow';
import { Text } from '../ui/Text';

interface Props {
  site: Site;
  activity: SiteActivity | undefined;
  onPress: () => void;
}

export function SiteRow({ site, activity, onPress }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDay } = useFormat();
  const areaCount = site.areas.filter(area => !area.archived).length;
  const nextJobText =
    activity?.nextJobDate &&
    t('site.next', { day: formatDay(activity.nextJobDate) });
  const activeColor = activity?.hasRunningJob ? 'info' : 'accent';

  return (
    <BarRow
      title={site.name}
      caption={site.address}
      color={site.archived ? 'inkMuted' : activeColor}
      numberOfLines={2}
      onPress={onPress}
    >
      <Text variant="caption">
        {site.archived
          ? t('field.archived')
          : joinParts(
              t('count.areas', { count: areaCount }),
              activity?.hasRunningJob ? t('site.cleaningNow') : nextJobText,
              site.lat === null && t('site.noPosition'),
            )}
      </Text>
    </BarRow>
  );
}
