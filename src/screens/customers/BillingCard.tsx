import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledText } from '../../components/customers/LabelledText';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';

const FIELDS = ['billingAddress', 'orderReference', 'notes'] as const;

export function BillingCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <SectionCard title={t('record.details')}>
      {FIELDS.some(field => customer[field] !== '') ? (
        FIELDS.map(field => (
          <LabelledText
            key={field}
            label={t(`field.${field}`)}
            text={customer[field]}
          />
        ))
      ) : (
        <BarRow
          color="inkMuted"
          title={t('record.addDetails')}
          onPress={() =>
            navigation.navigate('CustomerEdit', { customerId: customer.id })
          }
        />
      )}
    </SectionCard>
  );
}
