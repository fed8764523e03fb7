import { StyleSheet } from '@react-pdf/renderer';
import type { Severity } from '@spruceline/contract';
import type { VisitStatus } from '../Proof';

export const COLORS = {
  paper: '#ffffff',
  surface: '#f4f4f5',
  hairline: '#e4e4e7',
  ink: '#000000',
  inkMuted: '#666666',
  action: '#08820e',
  accent: '#07750d',
  danger: '#ab1e3e',
  caution: '#a95205',
  info: '#0066da',
};

export const STATUS_COLORS: Record<VisitStatus, string> = {
  scheduled: COLORS.inkMuted,
  in_progress: COLORS.info,
  completed: COLORS.accent,
  cancelled: COLORS.inkMuted,
  no_report: COLORS.caution,
};

export const SEVERITY_COLORS: Record<Severity, string> = {
  low: COLORS.info,
  medium: COLORS.caution,
  high: COLORS.danger,
};

export const sharedStyles = StyleSheet.create({
  strong: { fontWeight: 600 },
  caption: { fontSize: 8, color: COLORS.inkMuted },
  heading: { marginTop: 20, marginBottom: 6, fontSize: 12, fontWeight: 600 },
  fill: { flex: 1 },
  band: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 6,
    backgroundColor: COLORS.surface,
  },
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 3.5,
    borderBottomWidth: 0.5,
    borderBottomColor: COLORS.hairline,
  },
});
