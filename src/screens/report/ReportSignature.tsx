import type { Signature } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryText } from '../../components/report/useEntryText';
import { BarRow } from '../../components/ui/BarRow';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { ServerImage } from '../shared/ServerImage';

interface Props {
  signature: Signature;
  jobDate: string;
}

export function ReportSignature({ signature, jobDate }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatTimeOn } = useFormat();
  const { formatDelay } = useEntryText(jobDate);
  const { signerName, signedAt, receivedAt } = signature;
  return (
    <>
      <ServerImage
        kind="signature"
        url={signature.imageUrl}
        targetId={signature.id}
        label={t('signature.image', { name: signerName })}
      />
      <BarRow
        title={signerName}
        caption={joinParts(
          t('signature.signed', { time: formatTimeOn(signedAt, jobDate) }),
          formatDelay(signedAt, receivedAt),
        )}
        icon="signature"
      />
    </>
  );
}
