import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { CheckMark } from './CheckMark';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface Props {
  label: string;
  caption?: string;
  captionColor?: ColorName;
  /** Truncates the caption, so that the row keeps its height. */
  captionLines?: number;
  value: boolean;
  onChange: (value: boolean) => void;
  onLongPress?: () => void;
  disabled?: boolean;
  actions?: ReactNode;
}

export function CheckboxRow({
  label,
  caption,
  captionColor,
  captionLines,
  value,
  onChange,
  ...frameProps
}: Props): ReactNode {
  return (
    <RowFrame
      {...frameProps}
      role="checkbox"
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={frameProps.disabled && styles.disabled}>
        <CheckMark checked={value} />
      </View>
      <View style={styles.text}>
        <Text variant="title">{label}</Text>
        {caption ? (
          <Text
            variant="caption"
            color={captionColor}
            numberOfLines={captionLines}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  disabled: { opacity: 0.45 },
});
