import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { RowFrame } from '../ui/RowFrame';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  title: string;
  caption: string;
  onPress?: () => void;
}

export function LinkRow({ icon, title, caption, onPress }: Props): ReactNode {
  return (
    <RowFrame onPress={onPress} style={styles.row}>
      <Avatar icon={icon} size={36} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {onPress && <Icon name="chevron-right" size={14} color="inkMuted" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 }, text: { flex: 1 } });
