import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Column } from '../../src/components/layout/Column';
import { Row } from '../../src/components/layout/Row';
import { Chip } from '../../src/components/ui/Chip';
import { ChipGroup } from '../../src/components/ui/ChipGroup';
import { IconButton } from '../../src/components/ui/IconButton';
import { Menu } from '../../src/components/ui/Menu';
import { Spinner } from '../../src/components/ui/Spinner';
import { Text } from '../../src/components/ui/Text';
import type { FrameName } from '../controls';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  type TestLoginKey,
} from '../demo/testLogins';
import { useFrameSession } from './useFrameSession';

const LOGIN_OPTIONS = Object.values(TEST_LOGINS).map(login => ({
  value: login.email,
  label: login.description,
  caption: login.email,
}));
const IFRAME_STYLE = { flex: 1, border: 0, minHeight: 0 };

interface Props {
  name: FrameName;
  title: string;
  hint?: string;
  /** Offered as chips. A first visit signs in with the first one. */
  logins: [TestLoginKey, ...TestLoginKey[]];
  Shell: ComponentType<PropsWithChildren>;
  style: StyleProp<ViewStyle>;
}

export function AppPane({
  name,
  title,
  hint,
  logins,
  Shell,
  style,
}: Props): ReactNode {
  const { frameUrl, email, signIn } = useFrameSession(
    name,
    TEST_LOGINS[logins[0]].email,
  );
  const menuAnchorRef = useRef<View>(null);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Column
      role="region"
      aria-label={title}
      gap="sm"
      style={[styles.pane, style]}
    >
      <Row>
        <Text variant="title" headingLevel={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2} style={styles.hint}>
          {hint}
        </Text>
        <ChipGroup
          role="radiogroup"
          aria-label="Sign in as"
          style={styles.logins}
        >
          {logins.map(key => (
            <Chip
              key={key}
              role="radio"
              label={TEST_LOGINS[key].description}
              selected={TEST_LOGINS[key].email === email}
              onPress={() => signIn(TEST_LOGINS[key].email)}
            />
          ))}
        </ChipGroup>
        <View ref={menuAnchorRef}>
          <IconButton
            icon="ellipsis"
            label="All test logins"
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </Row>
      <Shell>
        <iframe
          key={frameUrl}
          name={name}
          title={title}
          src={frameUrl}
          style={IFRAME_STYLE}
          onLoad={() => setLoadedUrl(frameUrl ?? null)}
        />
        {loadedUrl !== frameUrl && <Spinner />}
      </Shell>
      {isMenuOpen && (
        <Menu
          title={`Test logins, password ${TEST_PASSWORD}`}
          anchorRef={menuAnchorRef}
          options={LOGIN_OPTIONS}
          selection={{ value: email }}
          onSelect={signIn}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { minHeight: 600 },
  hint: { flex: 1 },
  logins: { flexShrink: 1 },
});
