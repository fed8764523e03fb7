import {
  Page,
  Path,
  Rect,
  StyleSheet,
  Svg,
  Text,
  View,
} from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { FONT_FAMILIES } from './fonts';
import { useFormatter } from './FormatterContext';
import { COLORS, PAGE_MARGIN, sharedStyles } from './theme';

const MARK_PATH =
  'M12 11.2 16 7l4 4.2M9.5 18.4 16 12.4l6.5 6M16 18.4V24M8 24h16';

interface Props {
  companyName: string;
  title: string;
  /** The date or period. */
  subtitle: string;
  footnote: string;
  children: ReactNode;
}

/** A4 pages that repeat the firm's name at the head and the page number at the foot. */
export function ProofPage({
  companyName,
  title,
  subtitle,
  footnote,
  children,
}: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <Page size="A4" style={styles.page}>
      <View fixed style={styles.header}>
        <Text style={styles.companyName}>{companyName}</Text>
        <View style={styles.documentName}>
          <Text style={sharedStyles.strong}>{title}</Text>
          <Text style={sharedStyles.caption}>{subtitle}</Text>
        </View>
      </View>
      <View fixed style={styles.footer}>
        <Svg width={14} height={14} viewBox="0 0 32 32">
          <Rect width={32} height={32} rx={9} ry={9} fill={COLORS.action} />
          <Path
            d={MARK_PATH}
            fill="none"
            stroke={COLORS.paper}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Text style={styles.productName}>Spruceline</Text>
        <Text style={sharedStyles.fill}>{footnote}</Text>
      </View>
      <Text
        fixed
        style={styles.pageNumber}
        render={({ pageNumber, totalPages }) =>
          t('page', { pageNumber, totalPages })
        }
      />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {
    paddingTop: 36,
    paddingBottom: 60,
    paddingHorizontal: PAGE_MARGIN,
    fontFamily: FONT_FAMILIES,
    fontSize: 9,
    color: COLORS.ink,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    marginBottom: 14,
    paddingBottom: 8,
    borderBottomWidth: 1.5,
    borderBottomColor: COLORS.action,
  },
  companyName: { flex: 1, fontSize: 15, fontWeight: 600 },
  documentName: { alignItems: 'flex-end' },
  footer: {
    position: 'absolute',
    bottom: 26,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    fontSize: 7,
    color: COLORS.inkMuted,
  },
  productName: {
    marginRight: 6,
    fontSize: 8,
    fontWeight: 600,
    color: COLORS.ink,
  },
  pageNumber: {
    position: 'absolute',
    bottom: 28,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    fontSize: 7,
    color: COLORS.inkMuted,
    textAlign: 'right',
  },
});
