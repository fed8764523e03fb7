import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/layout/Row';
import { ThemeButton } from '../components/layout/ThemeButton';
import { Logo } from '../components/ui/Logo';
import { PillTabs } from '../components/ui/PillTabs';
import { Text } from '../components/ui/Text';
import { useSession } from '../data/account/useSession';
import { useIsWide } from '../hooks/useIsWide';
import { useOpenTab } from '../hooks/useOpenTab';
import { LiveBadge } from '../screens/shared/LiveBadge';
import { SIZE, SPACE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AccountButton } from './AccountButton';
import type { RoleDefinition } from './RoleDefinition';

const MIN_WIDTH_FOR_COMPANY_NAME = 1120;

interface Props {
  definition: RoleDefinition;
  stackState: NavigationState;
}

/** Holds the tabs on wide screens, and stays in place over pushed screens. */
export function WideHeader({
  definition: { tabs, HeaderActions },
  stackState,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { company } = useSession();
  const openTab = useOpenTab();
  if (!useIsWide()) {
    return null;
  }

  const [tabsRoute] = stackState.routes;
  const activeName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  const activeTab = tabs.find(tab => tab.name === activeName) ?? tabs[0];
  return (
    <View
      role="banner"
      style={[
        styles.header,
        { borderColor: colors.hairline, paddingTop: insets.top },
      ]}
    >
      <Row gap="md" style={styles.content}>
        <Logo />
        {width >= MIN_WIDTH_FOR_COMPANY_NAME && (
          <Text variant="caption" numberOfLines={1} style={styles.company}>
            {t('header.forCompany', { name: company.name })}
          </Text>
        )}
        <View
          role="navigation"
          aria-label={t('header.navigation')}
          style={styles.tabs}
        >
          <PillTabs
            options={tabs.map(({ name, icon }) => ({
              value: name,
              icon,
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
  company: { maxWidth: 180 },
  tabs: { flex: 1, marginLeft: SPACE.xxl },
});
