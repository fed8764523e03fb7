import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { PageTitle } from './PageTitle';
import { PlacementContext } from './PlacementContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** The browser tab's title. Defaults to `title`; null leaves it to the content. */
  pageTitle?: string | null;
  /** Omits the title row, for content that brings its own. */
  hideHeader?: boolean;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a List. */
  scroll?: boolean;
  /** False suspends scrolling, for example during a drawing gesture. */
  scrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Limits the width on wide screens. For forms. */
  narrow?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The frame of every signed-in screen: a large title on a tab, a Back button when pushed. */
export function Screen({
  pageTitle,
  hideHeader,
  toolbar,
  footer,
  scroll = true,
  scrollEnabled,
  scrollRef,
  narrow,
  onRefresh,
  children,
  ...headerProps
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const placement = use(PlacementContext);
  const refreshControl = useRefreshControl(onRefresh);

  const isPane = placement === 'pane';
  const column = [
    styles.column,
    isWide && styles.wideColumn,
    narrow && styles.narrowColumn,
    isPane && styles.paneColumn,
  ];
  const header = !hideHeader && <ScreenHeader {...headerProps} />;
  const isHeaderFixed =
    Boolean(toolbar) || (placement !== 'tab' && !hideHeader);
  const topSpacing = isWide && !isPane && styles.wideTop;
  const content = [column, styles.content, !isHeaderFixed && topSpacing];
  const body = (
    <>
      {!isHeaderFixed && header}
      {children}
    </>
  );

  return (
    <View
      role={isPane ? undefined : 'main'}
      style={[
        styles.fill,
        // The app header and the tab bar cover the insets where they are shown.
        placement === 'stack' && {
          paddingTop: isWide ? 0 : insets.top + SPACE.xs,
          paddingBottom: insets.bottom,
        },
        placement === 'tab' && isWide && { paddingBottom: insets.bottom },
      ]}
    >
      {!isPane && pageTitle !== null && (
        <PageTitle title={pageTitle ?? headerProps.title} />
      )}
      {isHeaderFixed && (
        <View
          style={[
            column,
            styles.header,
            topSpacing,
            isWide && styles.wideHeader,
          ]}
        >
          {header}
          {toolbar}
        </View>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          scrollEnabled={scrollEnabled}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[content, styles.scrollContent]}
        >
          {body}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill]}>{body}</View>
      )}
      {footer && (
        <View style={[styles.footer, { borderColor: colors.hairline }]}>
          <View style={column}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    gap: SPACE.md,
    width: '100%',
    maxWidth: SIZE.maxContent,
    paddingHorizontal: SPACE.md,
  },
  wideColumn: { gap: SPACE.xl, paddingHorizontal: SIZE.wideGutter },
  narrowColumn: { maxWidth: SIZE.narrowContent },
  paneColumn: { gap: SPACE.md, paddingHorizontal: SPACE.xs },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  wideHeader: { paddingBottom: SPACE.lg },
  wideTop: { paddingTop: SPACE.xxl },
  content: { paddingTop: SPACE.xs },
  scrollContent: { flexGrow: 1, paddingBottom: SPACE.xxl },
  footer: { paddingVertical: SPACE.md, borderTopWidth: 1 },
});
