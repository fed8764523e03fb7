import { formatPosition, type Coordinates } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/layout/Column';
import { PositionDrawing } from '../../components/sites/PositionDrawing';
import { BarRow } from '../../components/ui/BarRow';
import { useSession } from '../../data/account/useSession';
import { useDevice } from '../../device/DeviceContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { RADIUS } from '../../theme/metrics';

/** Mapbox crashes without a token, so the map is mounted only when the server gives one. */
export function PositionView({
  position,
}: {
  position: Coordinates;
}): ReactNode {
  const { t } = useTranslation('records');
  const { MapView } = useDevice();
  const { mapboxToken } = useSession().server;
  const { openMap } = useExternalLinks();

  return (
    <Column gap="sm">
      <View style={styles.map}>
        {MapView && mapboxToken ? (
          <MapView position={position} accessToken={mapboxToken} />
        ) : (
          <PositionDrawing />
        )}
      </View>
      <BarRow
        role="link"
        icon="arrow-up-right-from-square"
        title={t('position.openMap')}
        caption={formatPosition(position)}
        onPress={() => openMap(`${position.lat},${position.lng}`)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: RADIUS.row, overflow: 'hidden' },
});
