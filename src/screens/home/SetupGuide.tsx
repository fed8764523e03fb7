import { useNavigation } from '@react-navigation/native';
import type { Dashboard } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { SectionCard } from '../../components/ui/SectionCard';
import { useCustomers } from '../../data/customers/useCustomers';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';

const STEPS = ['hasCustomer', 'hasSite', 'hasWorker', 'hasJob'] as const;

export function SetupGuide({ setup }: Pick<Dashboard, 'setup'>): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const customerId = useCustomers().customers.find(
    customer => customer.active,
  )?.id;
  const buttonStyle = !useIsWide() && styles.phoneButton;
  const currentStep = STEPS.find(step => !setup[step]);
  const actions = {
    hasCustomer: () => navigation.navigate('CustomerEdit'),
    hasSite: () =>
      customerId
        ? navigation.navigate('SiteEdit', { customerId })
        : navigation.navigate('CustomerEdit'),
    hasWorker: () => navigation.navigate('WorkerEdit'),
    hasJob: () => navigation.navigate('JobEdit'),
  };

  return (
    <SectionCard
      title={t('setup.title')}
      caption={t('setup.progress', {
        done: STEPS.filter(step => setup[step]).length,
        total: STEPS.length,
      })}
    >
      {STEPS.map(step => {
        const title = t(`setup.${step}.title`);
        if (setup[step]) {
          return (
            <BarRow
              key={step}
              title={title}
              trailing={t('setup.done')}
              icon="circle-check"
            />
          );
        }
        const isCurrent = step === currentStep;
        return (
          <BarRow
            key={step}
            title={title}
            caption={t(`setup.${step}.caption`)}
            color={isCurrent ? 'info' : 'inkMuted'}
            style={isCurrent && styles.current}
          >
            {isCurrent && (
              <Row wrap style={styles.actions}>
                <Button
                  compact
                  icon="plus"
                  label={t(`setup.${step}.action`)}
                  onPress={actions[step]}
                  style={buttonStyle}
                />
                {step === 'hasCustomer' && (
                  <Button
                    compact
                    variant="outline"
                    icon="file-import"
                    style={buttonStyle}
                    label={t('setup.import')}
                    onPress={() => navigation.navigate('CustomerImport')}
                  />
                )}
              </Row>
            )}
          </BarRow>
        );
      })}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  phoneButton: { flexGrow: 1 },
  current: { paddingVertical: SPACE.xs },
  actions: { marginTop: SPACE.md, marginBottom: SPACE.xs },
});
