import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PlacementContext } from './PlacementContext';
import { Row } from './Row';

const TITLE_VARIANTS = {
  tab: { narrow: 'heading', wide: 'display' },
  stack: { narrow: 'title', wide: 'heading' },
  pane: { narrow: 'title', wide: 'heading' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons or badges at the right of the title. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placement = use(PlacementContext);
  const isWide = useIsWide();
  const isTab = placement === 'tab';
  return (
    <Row gap="md" wrap={isTab}>
      {placement === 'stack' && (
        <IconButton
          icon="chevron-left"
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.text}>
        <Text
          variant={TITLE_VARIANTS[placement][isWide ? 'wide' : 'narrow']}
          headingLevel={placement === 'pane' ? 2 : 1}
          numberOfLines={isTab ? 3 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={isTab ? 'body' : 'caption'}
            color="inkMuted"
            numberOfLines={isTab ? 3 : 2}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && (
        <Row wrap={isTab} style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  actions: { maxWidth: '100%' },
});
