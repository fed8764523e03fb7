import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/layout/Row';
import { ThemeButton } from '../components/layout/ThemeButton';
import { Logo } from '../components/ui/Logo';
import { PillTabs } from '../components/ui/PillTabs';
import { Text } from '../components/ui/Text';
import { useSession } from '../data/account/useSession';
import { useIsExtraWide } from '../hooks/useIsExtraWide';
import { useIsWide } from '../hooks/useIsWide';
import { useOpenTab } from '../hooks/useOpenTab';
import { useScaledWidth } from '../hooks/useScaledWidth';
import { LiveBadge } from '../screens/shared/LiveBadge';
import { SIZE, SPACE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AccountButton } from './AccountButton';
import type { RoleDefinition } from './RoleDefinition';

const MIN_WIDTH_FOR_APP_NAME = 1000;

interface Props {
  definition: RoleDefinition;
  stackState: NavigationState;
}

/** Holds the tabs on wide screens, and stays in place over pushed screens. */
export function WideHeader({
  definition: { tabs, screens, HeaderActions },
  stackState,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const showsAppName = useScaledWidth() >= MIN_WIDTH_FOR_APP_NAME;
  const isExtraWide = useIsExtraWide();
  const { company } = useSession();
  const openTab = useOpenTab();
  if (!useIsWide()) {
    return null;
  }

  const [tabsRoute] = stackState.routes;
  const topName = stackState.routes[stackState.index]?.name;
  const activeName =
    screens.find(screen => screen.name === topName)?.tab ??
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute));
  const activeTab = tabs.find(tab => tab.name === activeName) ?? tabs[0];
  return (
    <View
      role="banner"
      style={[
        styles.header,
        { borderColor: colors.hairline, paddingTop: insets.top },
      ]}
    >
      <Row gap={isExtraWide ? 'md' : 'sm'} style={styles.content}>
        <Logo hideName={!showsAppName} />
        {isExtraWide && (
          <Text variant="caption" numberOfLines={1} style={styles.company}>
            {t('header.forCompany', { name: company.name })}
          </Text>
        )}
        <View
          role="navigation"
          aria-label={t('header.navigation')}
          style={[styles.tabs, showsAppName && styles.spacedTabs]}
        >
          <PillTabs
            options={tabs.map(({ name, icon }) => ({
              value: name,
              icon: isExtraWide ? icon : undefined,
              label: t(`tabs.${name}`),
            }))}
            value={activeTab?.name}
            onChange={name => openTab(name)}
          />
        </View>
        <LiveBadge />
        {HeaderActions && <HeaderActions />}
        <ThemeButton />
        {!tabs.some(tab => tab.name === 'AccountTab') && <AccountButton />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContent,
    minHeight: 71,
    paddingHorizontal: SIZE.wideGutter,
  },
  // Shrinks before the tabs do.
  company: { flexShrink: 100, maxWidth: 180 },
  tabs: { flexGrow: 1, flexShrink: 1 },
  spacedTabs: { marginLeft: SPACE.xxl },
});
