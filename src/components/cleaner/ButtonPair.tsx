import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';

interface Props {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

/** The primary button takes the spare width. They stack when their labels do not fit. */
export function ButtonPair({ secondary, primary }: Props): ReactNode {
  return (
    <Row wrap align="stretch">
      <Button variant="outline" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 100 },
});
