import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { useDraftOnFocus } from '../../data/core/useDraftOnFocus';
import { joinParts } from '../../i18n/joinParts';
import { getDraftName, type IrregularityDraft } from './irregularityDraft';

interface Props {
  jobId: string;
  siteName?: string;
}

/** Links to the job's unsent irregularity draft, if there is one. */
export const DraftNotice = memo(function DraftNotice({
  jobId,
  siteName,
}: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const navigation = useNavigation();
  const draft = useDraftOnFocus<IrregularityDraft>(getDraftName(jobId));
  return (
    draft && (
      <BarRow
        title={t('irregularity.draftTitle')}
        caption={joinParts(
          siteName,
          draft.category && t(`common:category.${draft.category}`),
          draft.description,
        )}
        numberOfLines={2}
        color="caution"
        icon="pen"
        onPress={() => navigation.navigate('IrregularityForm', { jobId })}
      />
    )
  );
});
