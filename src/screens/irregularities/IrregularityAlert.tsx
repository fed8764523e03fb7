import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IrregularityRow } from '../../components/office/IrregularityRow';
import { SEVERITY_COLORS } from '../../components/ui/domainIcons';
import { IconButton } from '../../components/ui/IconButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { joinParts } from '../../i18n/joinParts';
import { SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { useNewIrregularities } from './useNewIrregularities';

/** A screen's title and actions are at the top, so the alert sits above the footer and a toast. */
const BOTTOM_OFFSET = SIZE.tabBar + SIZE.control + SPACE.xxl;

export function IrregularityAlert(): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { irregularities, dismissAll } = useNewIrregularities();
  const irregularity =
    irregularities.find(({ severity }) => severity === 'high') ??
    irregularities[0];
  const title = t('alert.title', { count: irregularities.length });
  useAnnouncement(irregularity && joinParts(title, irregularity.siteName));
  if (!irregularity) {
    return null;
  }

  function openIrregularities(irregularityId: string): void {
    dismissAll();
    navigation.navigate(
      irregularities.length > 1 ? 'Irregularities' : 'Irregularity',
      { irregularityId },
    );
  }

  return (
    <View
      role="alert"
      style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <SectionCard
        title={title}
        icon="bell"
        iconColor={SEVERITY_COLORS[irregularity.severity]}
        action={
          <IconButton
            variant="plain"
            color="ink"
            icon="xmark"
            label={t('common:actions.close')}
            onPress={dismissAll}
          />
        }
        style={[
          styles.card,
          { borderColor: colors[SEVERITY_COLORS[irregularity.severity]] },
        ]}
      >
        <IrregularityRow
          showsDescription
          irregularity={irregularity}
          now={now}
          onPress={() => openIrregularities(irregularity.id)}
        />
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.28)',
  },
});
