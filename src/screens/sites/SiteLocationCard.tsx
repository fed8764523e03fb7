import {
  type Coordinates,
  type Site,
  type SiteActivity,
  toCoordinates,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledText } from '../../components/customers/LabelledText';
import { Notice } from '../../components/ui/Notice';
import { SectionCard } from '../../components/ui/SectionCard';
import { useFormat } from '../../i18n/useFormat';
import { PositionView } from './PositionView';

interface Props {
  site: Site;
  lastStart: SiteActivity['lastStart'] | undefined;
  onAccept: (position: Coordinates) => void;
  onEdit: () => void;
}

export function SiteLocationCard({
  site,
  lastStart,
  onAccept,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDay } = useFormat();
  const position = toCoordinates(site.lat, site.lng);

  return (
    <SectionCard title={t('site.location')}>
      <LabelledText label={t('field.address')} text={site.address} />
      {position && <PositionView position={position} />}
      {!position && lastStart && (
        <>
          <Notice
            icon="location-dot"
            title={t('position.missingTitle')}
            message={t('position.suggestion', {
              day: formatDay(lastStart.date),
            })}
            action={{
              label: t('position.accept'),
              onPress: () =>
                onAccept({ lat: lastStart.lat, lng: lastStart.lng }),
            }}
          />
          <PositionView position={lastStart} />
        </>
      )}
      {!position && !lastStart && (
        <Notice
          icon="location-dot"
          title={t('position.missingTitle')}
          message={t('position.missingMessage')}
          action={{ label: t('position.add'), onPress: onEdit }}
        />
      )}
    </SectionCard>
  );
}
