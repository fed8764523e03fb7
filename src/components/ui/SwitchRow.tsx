import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface Props {
  label: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its track is drawn instead of nesting a second control. */
export function SwitchRow({
  label,
  caption,
  icon,
  value,
  onChange,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <RowFrame
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.disabled,
          { backgroundColor: value ? colors.action : colors.fieldEdge },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onAction }]}>
          {value && <Icon name="check" size={11} color="action" />}
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.45 },
});
