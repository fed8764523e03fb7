import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useIsWide } from '../hooks/useIsWide';
import { RADIUS, SIZE, SPACE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { TabRoute } from './RoleDefinition';

interface Props {
  tabs: TabRoute[];
  activeIndex: number;
  onSelect: (name: TabRoute['name']) => void;
}

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
}

export function TabBar({ tabs, activeIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (isWide || isKeyboardOpen) {
    return null;
  }
  return (
    <View
      role="navigation"
      aria-label={t('header.navigation')}
      style={[
        styles.bar,
        { borderColor: colors.hairline, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }, index) => {
          const isActive = index === activeIndex;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              // Equal widths, except that a long label may take a little more.
              style={[styles.tab, { minWidth: `${92 / tabs.length}%` }]}
            >
              <View
                style={[
                  styles.capsule,
                  isActive && { backgroundColor: colors.wash },
                ]}
              >
                <Icon
                  name={icon}
                  size={18}
                  color={isActive ? 'accent' : 'ink'}
                />
              </View>
              <Text
                variant="caption"
                color="ink"
                weight={isActive ? 'semibold' : 'regular'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.tabBar - 1,
    borderRadius: RADIUS.row,
    outlineOffset: -SPACE.xs,
  },
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 62,
    height: 32,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
});
