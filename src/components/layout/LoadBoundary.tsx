import {
  Component,
  Suspense,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../device/Device';
import { DeviceContext } from '../../device/DeviceContext';
import { EmptyState } from '../ui/EmptyState';

type Props = PropsWithChildren<{ fallback?: ReactNode }>;

interface State {
  hasFailed: boolean;
}

/** Waits for lazily loaded code and strings, and offers Retry if loading or rendering throws. */
export class LoadBoundary extends Component<Props, State> {
  static override contextType = DeviceContext;
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return (
      <Suspense fallback={this.props.fallback}>
        {this.state.hasFailed ? this.renderFailure() : this.props.children}
      </Suspense>
    );
  }

  private retry(): void {
    // A browser caches a failed import until the page is reloaded.
    (this.context as Device).reloadApp?.();
    this.setState({ hasFailed: false });
  }

  private renderFailure(): ReactNode {
    return (
      <Translation>
        {t => (
          <View role="alert" style={styles.failure}>
            <EmptyState
              icon="circle-exclamation"
              title={t('state.errorTitle')}
              message={t('state.crashMessage')}
              action={{
                label: t('actions.retry'),
                onPress: () => this.retry(),
              }}
            />
          </View>
        )}
      </Translation>
    );
  }
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center' },
});
