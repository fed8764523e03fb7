import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ZoomableImageProps {
  /** Null shows `placeholder`. */
  source: ImageSourcePropType | null;
  placeholder?: 'loading' | 'pending' | 'failed';
  label: string;
  /** A signature is shown whole and on white, in both themes. */
  kind?: 'photo' | 'signature';
  /** Sizes the frame, which is 160 high by default. */
  style?: StyleProp<ViewStyle>;
}

export function ZoomableImage({
  source,
  placeholder = 'loading',
  label,
  kind = 'photo',
  style,
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [failedSource, setFailedSource] = useState<ImageSourcePropType>();
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors.surface, borderColor: colors.hairline },
    style,
  ];
  const imageStyle = [styles.image, kind === 'signature' && styles.signature];

  if (!source || source === failedSource) {
    const state = source ? 'failed' : placeholder;
    return (
      <View style={[frameStyle, styles.placeholder]}>
        <Icon
          name={state === 'pending' ? 'cloud-arrow-up' : 'image'}
          color="inkMuted"
        />
        {state !== 'loading' && (
          <Text variant="caption" align="center">
            {t(`image.${state}`)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('image.enlarge', { label })}
        onPress={() => setIsEnlarged(true)}
        style={frameStyle}
      >
        <Image
          accessible
          aria-label={label}
          source={source}
          resizeMode={kind === 'photo' ? 'cover' : 'contain'}
          onError={() => setFailedSource(source)}
          style={imageStyle}
        />
      </Touchable>
      {isEnlarged && (
        <Overlay
          label={label}
          backdrop="canvas"
          onClose={() => setIsEnlarged(false)}
        >
          <View style={styles.viewerHeader}>
            <Text variant="title" numberOfLines={2} style={styles.viewerTitle}>
              {label}
            </Text>
            <IconButton
              icon="xmark"
              label={t('actions.close')}
              onPress={() => setIsEnlarged(false)}
            />
          </View>
          <Image
            accessible
            aria-label={label}
            source={source}
            resizeMode="contain"
            style={imageStyle}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderWidth: 1, borderRadius: RADIUS.tile },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
  },
  image: { flex: 1, width: '100%' },
  signature: { backgroundColor: LIGHT_COLORS.canvas },
  viewerHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  viewerTitle: { flex: 1 },
});
