/// <reference types="vite/client" />
import { create } from 'zustand';
import { INITIAL_SWITCHES, type MailPreview, type Switches } from '../controls';

interface Controls extends Switches {
  /** Newest first. Undefined until the launcher has answered. */
  mails?: MailPreview[];
}

/** This page's copy of the launcher's state. */
export const useControls = create<Controls>(() => INITIAL_SWITCHES);

export function changeSwitches(changes: Partial<Switches>): void {
  import.meta.hot?.send('controls:change', changes);
}

import.meta.hot?.on('controls:switches', switches =>
  useControls.setState(switches),
);
import.meta.hot?.on('controls:mails', mails => useControls.setState({ mails }));
import.meta.hot?.send('controls:subscribe');
