import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator();
const ROOT_PATH = { screens: { Gate: '' } };

interface Props {
  /** By default the URL is kept, so that the requested page opens once the gate is passed. */
  resetsUrl?: boolean;
  children: ReactNode;
}

/** Hosts a screen that stands before the role's own, such as Sign-in. */
export function GateNavigator({ resetsUrl, children }: Props): ReactNode {
  return (
    <NavigationRoot paths={resetsUrl ? ROOT_PATH : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Gate">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
