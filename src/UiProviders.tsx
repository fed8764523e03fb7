import { useState, type ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LoadBoundary } from './components/layout/LoadBoundary';
import { ThemedRoot } from './components/layout/ThemedRoot';
import { ToastProvider } from './components/ui/ToastProvider';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { LanguageProvider } from './i18n/LanguageProvider';
import { createAppearanceStore } from './store/appearance';
import { AppearanceContext } from './theme/useAppearance';

interface Props {
  device: Device;
  children: ReactNode;
}

/** Provides everything that components need apart from server data. */
export function UiProviders({ device, children }: Props): ReactNode {
  const [appearanceStore] = useState(() =>
    createAppearanceStore(device.storage),
  );
  return (
    <DeviceContext value={device}>
      <AppearanceContext value={appearanceStore}>
        <LanguageProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedRoot>
              <ToastProvider>
                <LoadBoundary>{children}</LoadBoundary>
              </ToastProvider>
            </ThemedRoot>
          </SafeAreaProvider>
        </LanguageProvider>
      </AppearanceContext>
    </DeviceContext>
  );
}
