import {
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { useServerUrl } from '../data/account/useServerUrl';
import type { AppTheme } from '../theme/themes';

const DOCUMENT_TITLE = {
  formatter: (options: { title?: string } | undefined) =>
    options?.title ? `${options.title} · Spruceline` : 'Spruceline',
};

interface Props<Params extends ParamListBase> {
  /** Without paths, the URL is neither read nor changed. */
  paths?: LinkingOptions<Params>['config'];
  children: ReactNode;
}

export function NavigationRoot<Params extends ParamListBase>({
  paths,
  children,
}: Props<Params>): ReactNode {
  const theme = useTheme<AppTheme>();
  const serverUrl = useServerUrl();
  const linking = useMemo(
    () => paths && { prefixes: [serverUrl], config: { path: 'app', ...paths } },
    [paths, serverUrl],
  );
  return (
    <NavigationContainer
      theme={theme.navigation}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
