import { CODE_LENGTH } from '@spruceline/contract';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';

interface Props {
  code: string;
  borderColor?: ColorName;
  focusedIndex?: number;
}

/** One cell for each digit. Decorative: the parent exposes the code to screen readers. */
export function CodeDigits({
  code,
  borderColor = 'surface',
  focusedIndex,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden align="stretch">
      {range(CODE_LENGTH).map(index => (
        <View
          key={index}
          style={[
            styles.cell,
            index === focusedIndex && styles.focused,
            {
              backgroundColor: colors.surface,
              borderColor:
                colors[index === focusedIndex ? 'accent' : borderColor],
            },
          ]}
        >
          <Text variant="display" maxFontSizeMultiplier={1.5}>
            {code[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  focused: { borderWidth: 2 },
});
