import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParams } from '../types/routes/params';

type OpenTab = <Name extends keyof TabParams>(
  name: Name,
  params?: TabParams[Name],
) => void;

/** Returns a function that shows a tab from anywhere, closing the screens pushed over the tabs. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) =>
      navigation.navigate(
        'Tabs',
        { screen, params } as NavigatorScreenParams<TabParams>,
        { pop: true },
      ),
    [navigation],
  );
}
