import type { ReactNode } from 'react';
import { ClientProvider } from './data/core/ClientProvider';
import { BillingContext } from './data/subscription/BillingContext';
import type { Device } from './device/Device';
import { RootNavigator } from './navigation/RootNavigator';
import type { BillingService } from './types/BillingService';
import { UiProviders } from './UiProviders';

export interface AppProps {
  /** The default server. If empty, Sign-in asks for one. */
  serverUrl: string;
  device: Device;
  billing?: BillingService;
  /** Accepts a typed server address without TLS. */
  allowsHttp?: boolean;
  /** Components of the entry point that need the app's theme or language. */
  children?: ReactNode;
}

export function App({
  billing,
  children,
  ...clientProps
}: AppProps): ReactNode {
  return (
    <ClientProvider {...clientProps}>
      <BillingContext value={billing}>
        <UiProviders device={clientProps.device}>
          <RootNavigator />
          {children}
        </UiProviders>
      </BillingContext>
    </ClientProvider>
  );
}
