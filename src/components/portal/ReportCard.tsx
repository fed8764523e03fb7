import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Column } from '../layout/Column';
import { Card } from '../ui/Card';
import { SectionLink } from '../ui/SectionLink';

interface Props {
  label: string;
  onOpenReport: () => void;
  /** A SectionLink opposite the report's. */
  secondaryLink?: ReactNode;
  children: ReactNode;
}

/** A card that ends in a link to its job's report. */
export function ReportCard({
  label,
  onOpenReport,
  secondaryLink,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('portal');
  return (
    <Card aria-label={label} style={styles.card}>
      <Column style={styles.content}>{children}</Column>
      <View style={styles.links}>
        <View>{secondaryLink}</View>
        <SectionLink
          label={t('job.openReport')}
          icon="chevron-right"
          onPress={onOpenReport}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
