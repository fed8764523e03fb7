import {
  Page,
  type PageProps,
  StyleSheet,
  Text,
  View,
} from '@react-pdf/renderer';
import { type ReactNode, use } from 'react';
import { FontFamiliesContext } from './fonts';
import { useFormatter } from './FormatterContext';
import { ProductMark } from './ProductMark';
import { COLORS, sharedStyles } from './theme';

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
  const fontFamily = use(FontFamiliesContext);
  // `layout` selects the pagination engine whose time is linear in the page count.
  const renderLayout: PageProps['layout'] = ({
    children: content,
    pageNumber = 1,
    totalPages = 1,
  }) => (
    <>
      <View style={styles.header}>
        <Text style={styles.companyName}>{companyName}</Text>
        <View style={styles.documentName}>
          <Text style={sharedStyles.strong}>{title}</Text>
          <Text style={sharedStyles.caption}>{subtitle}</Text>
        </View>
      </View>
      {content}
      <View style={styles.footer}>
        <ProductMark />
        <Text style={styles.productName}>Spruceline</Text>
        <Text style={sharedStyles.fill}>{footnote}</Text>
        <Text>{t('page', { pageNumber, totalPages })}</Text>
      </View>
    </>
  );
  return (
    <Page size="A4" layout={renderLayout} style={[styles.page, { fontFamily }]}>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {
    paddingTop: 36,
    paddingBottom: 26,
    paddingHorizontal: 44,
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
    marginTop: 'auto',
    paddingTop: 16,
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
});
