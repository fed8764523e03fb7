import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { ProfileHeader } from '../ui/ProfileHeader';

interface Props {
  customer: Customer;
  actions?: ReactNode;
}

export function CustomerHeading({ customer, actions }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDate, toDate } = useFormat();
  const { name, number, createdAt } = customer;

  return (
    <ProfileHeader
      name={name}
      caption={joinParts(
        number && t('record.number', { number }),
        t('record.since', {
          month: formatDate(toDate(createdAt), 'month'),
        }),
      )}
      action={actions}
    />
  );
}
