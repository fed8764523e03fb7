import { Image, StyleSheet, Text, View } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { useFormatter } from './FormatterContext';
import { COLORS, sharedStyles } from './theme';

interface Props {
  /** Undefined while the upload is outstanding. */
  content: Uint8Array | undefined;
  height: number;
}

export function ReportImage({ content, height }: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <View style={styles.frame}>
      {content ? (
        <Image
          cache={false}
          src={Buffer.from(content)}
          style={[styles.image, { height }]}
        />
      ) : (
        <Text style={[sharedStyles.caption, styles.placeholder]}>
          {t('imagePending')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-start',
    width: 200,
    padding: 4,
    borderWidth: 0.75,
    borderColor: COLORS.hairline,
    borderRadius: 8,
  },
  image: { objectFit: 'contain' },
  placeholder: { paddingVertical: 20, textAlign: 'center' },
});
