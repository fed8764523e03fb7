import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'md', style, ...viewProps }: Props): ReactNode {
  return <View {...viewProps} style={[{ gap: SPACE[gap] }, style]} />;
}
