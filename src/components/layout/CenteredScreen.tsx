import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Column } from './Column';
import { PageTitle } from './PageTitle';
import { Row } from './Row';
import { ThemeButton } from './ThemeButton';

interface Props {
  title: string;
  subtitle?: string;
  /** Controls at the top left, opposite the theme button. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The frame of a screen outside the tabs, such as Sign-in: one centred column under the logo. */
export function CenteredScreen({
  title,
  subtitle,
  actions,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <PageTitle title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Row justify="space-between" style={styles.toolbar}>
          <Row>{actions}</Row>
          <ThemeButton />
        </Row>
        <Column gap="lg" style={styles.content}>
          <Logo size={44} />
          <Column gap="xs" style={styles.heading}>
            <Text variant="display" headingLevel={1}>
              {title}
            </Text>
            {subtitle ? <Text color="inkMuted">{subtitle}</Text> : null}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  toolbar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 456,
    paddingHorizontal: 28,
    paddingBottom: 72,
  },
  heading: { marginVertical: SPACE.sm },
});
