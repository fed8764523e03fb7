import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandPanel } from '../../components/account/BrandPanel';
import { useIsWide } from '../../hooks/useIsWide';
import { SignInFlow } from './SignInFlow';

export function SignInScreen(): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <SignInFlow />
      {isWide && <BrandPanel />}
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
