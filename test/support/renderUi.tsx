import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormatProvider } from '../../src/i18n/FormatProvider';
import { UiProviders } from '../../src/UiProviders';
import { createMemoryDevice } from './createMemoryDevice';

const Stack = createNativeStackNavigator();

/** Renders components that need no server data. Company time is UTC. */
export async function renderUi(
  element: ReactNode,
  device = createMemoryDevice(),
) {
  await renderAsync(
    <UiProviders device={device}>
      <FormatProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">
              {() => <View testID="subject">{element}</View>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </FormatProvider>
    </UiProviders>,
  );
  await screen.findByTestId('subject');
  return { device };
}
