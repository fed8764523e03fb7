import type { Customer } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

const LONG_NAME_LENGTH = 40;

interface Props {
  customer: Customer;
  actions?: ReactNode;
}

export function CustomerHeading({ customer, actions }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDate, toDate } = useFormat();
  const { name, number, createdAt } = customer;

  return (
    <Row gap="md">
      <Avatar name={name} size={64} />
      <View style={styles.text}>
        <Text
          variant={name.length > LONG_NAME_LENGTH ? 'label' : 'heading'}
          headingLevel={2}
          numberOfLines={4}
        >
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinParts(
            number && t('record.number', { number }),
            t('record.since', {
              month: formatDate(toDate(createdAt), 'month'),
            }),
          )}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
