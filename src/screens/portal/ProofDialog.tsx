import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { DateRangeField } from '../../components/ui/DateRangeField';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { Select } from '../../components/ui/Select';
import type { SiteOption } from '../../data/portal/useLiveOverview';
import { useProofDownload } from '../../data/portal/useProofDownload';
import { getMonthRange } from '../../i18n/getMonthRange';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';
import type { DateRange } from '../../types/DateRange';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;

function getPresetRanges(
  today: string,
): Record<(typeof PRESETS)[number], DateRange> {
  return {
    thisMonth: { ...getMonthRange(today, 0), to: today },
    lastMonth: getMonthRange(today, -1),
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
}

interface Props {
  sites: SiteOption[];
  initialSiteId: string | undefined;
  initialRange?: DateRange;
  onClose: () => void;
}

export function ProofDialog({
  sites,
  initialSiteId,
  initialRange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const getErrorMessage = useErrorMessage();
  const presetRanges = getPresetRanges(useFormat().today);
  const [siteId, setSiteId] = useState(initialSiteId);
  const [period, setPeriod] = useState<DateRange | (typeof PRESETS)[number]>(
    initialRange ?? 'thisMonth',
  );
  const { downloadProof, isDownloading, error } = useProofDownload();
  const site = sites.find(({ id }) => id === siteId) ?? sites[0];
  const range = typeof period === 'string' ? presetRanges[period] : period;
  const fieldError = error?.problem?.errors?.[0];

  return (
    <Dialog
      title={t('proof.title')}
      message={t('proof.message')}
      onClose={onClose}
      actions={
        <>
          <Button
            compact
            variant="text"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          {(['csv', 'pdf'] as const).map(format => (
            <Button
              key={format}
              compact
              variant={format === 'pdf' ? 'primary' : 'outline'}
              icon="download"
              label={format.toUpperCase()}
              aria-label={t(`proof.${format}`)}
              loading={isDownloading(format)}
              onPress={() => site && downloadProof(site, range, format)}
            />
          ))}
        </>
      }
    >
      <Select
        icon="building"
        label={t('filter.site')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={site?.id}
        onChange={setSiteId}
      />
      <DateRangeField
        label={t('filter.period')}
        value={range}
        onChange={setPeriod}
      />
      <ChoiceChips
        hideLabel
        label={t('filter.period')}
        options={PRESETS.map(value => ({ value, label: t(`proof.${value}`) }))}
        value={typeof period === 'string' ? period : null}
        onChange={setPeriod}
      />
      {error && (
        <Notice
          variant="error"
          message={
            fieldError
              ? t(`common:fieldError.${fieldError.code}`, {
                  limit: fieldError.limit,
                })
              : getErrorMessage(error)
          }
        />
      )}
    </Dialog>
  );
}
