import Mapbox from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '../../theme/useColors';
import type { MapViewProps } from '../Device';

const STREET_ZOOM_LEVEL = 15;

export function MapboxView({
  position,
  accessToken,
}: MapViewProps): ReactElement | null {
  const colors = useColors();
  const isDark = useTheme().dark;
  const [appliedToken, setAppliedToken] = useState<string | null>(null);

  // On Android, both the map and setTelemetryEnabled crash without a token.
  useEffect(() => {
    if (accessToken) {
      void Mapbox.setAccessToken(accessToken).then(() => {
        Mapbox.setTelemetryEnabled(false);
        setAppliedToken(accessToken);
      });
    }
  }, [accessToken]);

  if (appliedToken !== accessToken) {
    return null;
  }
  const coordinates = [position.lng, position.lat];
  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // A SurfaceView ignores its parent's rounded corners.
      surfaceView={false}
    >
      <Mapbox.Camera
        centerCoordinate={coordinates}
        zoomLevel={STREET_ZOOM_LEVEL}
        animationMode="none"
      />
      <Mapbox.ShapeSource id="site" shape={{ type: 'Point', coordinates }}>
        <Mapbox.CircleLayer
          id="site-marker"
          style={{
            circleRadius: 8,
            circleColor: colors.accent,
            circleStrokeWidth: 3,
            circleStrokeColor: colors.canvas,
          }}
        />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
