import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useMemo,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { LoadBoundary } from '../components/layout/LoadBoundary';
import { PlacementContext } from '../components/layout/PlacementContext';
import { Spinner } from '../components/ui/Spinner';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type { StackParams } from '../types/routes/params';
import { NavigationRoot } from './NavigationRoot';
import { PhoneHeader } from './PhoneHeader';
import type { RoleDefinition } from './RoleDefinition';
import { TabBar } from './TabBar';
import { WideHeader } from './WideHeader';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function getPaths(
  routes: { name: string; path: string }[],
): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

function renderInBoundary({ children }: { children: ReactNode }): ReactElement {
  return <LoadBoundary fallback={<Spinner />}>{children}</LoadBoundary>;
}

/** A role's tabs, with its other screens pushed over them. */
export function RoleNavigator({
  definition,
}: {
  definition: RoleDefinition;
}): ReactNode {
  const { tabs, screens, Companion } = definition;
  const animation = useReducedMotion() ? 'fade' : 'default';
  const paths = useMemo(
    () => ({
      initialRouteName: 'Tabs' as const,
      screens: { Tabs: { screens: getPaths(tabs) }, ...getPaths(screens) },
    }),
    [tabs, screens],
  );

  return (
    <NavigationRoot<StackParams> paths={paths}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={renderInBoundary}
        layout={({ state, children }) => (
          <>
            <WideHeader definition={definition} stackState={state} />
            {children}
            {Companion && <Companion />}
          </>
        )}
      >
        <Stack.Screen name="Tabs">
          {() => (
            <PlacementContext value="tab">
              <PhoneHeader definition={definition} />
              <Tabs.Navigator
                backBehavior="fullHistory"
                screenOptions={{ headerShown: false }}
                screenLayout={renderInBoundary}
                tabBar={({ state, navigation }) => (
                  <TabBar
                    tabs={tabs}
                    activeIndex={state.index}
                    onSelect={name =>
                      navigation.navigate(name, undefined, { merge: true })
                    }
                  />
                )}
              >
                {tabs.map(({ name, component }) => (
                  <Tabs.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                  />
                ))}
              </Tabs.Navigator>
            </PlacementContext>
          )}
        </Stack.Screen>
        {screens.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
