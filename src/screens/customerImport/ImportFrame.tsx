import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { isOfflineError, useErrorMessage } from '../../i18n/useErrorMessage';

const STEPS = ['file', 'columns', 'preview'] as const;

interface Props {
  /** Omitted once the import is under way. */
  step?: (typeof STEPS)[number];
  error?: unknown;
  /** Explains why the primary action is disabled. */
  warning?: string;
  secondaryAction?: ComponentProps<typeof Button>;
  primaryAction?: ComponentProps<typeof Button>;
  scroll?: boolean;
  children: ReactNode;
}

export function ImportFrame({
  step,
  error,
  warning,
  secondaryAction,
  primaryAction,
  scroll,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const getErrorMessage = useErrorMessage();
  const isWide = useIsWide();
  const stepIndex = step ? STEPS.indexOf(step) : STEPS.length;
  const errorNotice = Boolean(error) && (
    <Notice
      variant="error"
      message={
        isOfflineError(error) ? t('import.offline') : getErrorMessage(error)
      }
    />
  );

  return (
    <Screen
      narrow
      scroll={scroll}
      title={t('import.title')}
      toolbar={
        step && (
          <Row
            accessible
            role="group"
            align="flex-start"
            aria-label={t('import.stepLabel', {
              number: stepIndex + 1,
              name: t(`import.step.${step}`),
            })}
          >
            {STEPS.map((name, index) => (
              <Column key={name} gap="xs" style={styles.step}>
                <ProgressBar value={index <= stepIndex ? 1 : 0} max={1} />
                <Text
                  variant="caption"
                  color={index === stepIndex ? 'ink' : 'inkMuted'}
                >
                  {index + 1}. {t(`import.step.${name}`)}
                </Text>
              </Column>
            ))}
          </Row>
        )
      }
      footer={
        primaryAction && (
          <>
            {errorNotice}
            {warning ? <Notice variant="warning" message={warning} /> : null}
            <Row wrap justify="space-between">
              {secondaryAction && (
                <Button
                  variant="outline"
                  {...secondaryAction}
                  style={!isWide && styles.secondary}
                />
              )}
              <Button {...primaryAction} style={!isWide && styles.primary} />
            </Row>
          </>
        )
      }
    >
      {!primaryAction && errorNotice}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
