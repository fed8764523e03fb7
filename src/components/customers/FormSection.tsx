import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { SectionCard } from '../ui/SectionCard';

interface Props {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function FormSection({ title, caption, children }: Props): ReactNode {
  return (
    <SectionCard title={title} caption={caption} contentStyle={styles.content}>
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
});
