/// <reference types="vite/client" />
import iconFontUrl from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App, type AppProps } from '../src/App';
import { DocumentAppearance } from './DocumentAppearance';
import './styles.css';

export function mountApp(props: AppProps): void {
  document.fonts.add(
    new FontFace('FontAwesome6Free-Solid', `url(${iconFontUrl})`, {
      display: 'block',
    }),
  );
  // Takes inactive tabs out of the layout, and so out of the keyboard's tab order.
  enableScreens();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App {...props}>
      <DocumentAppearance />
    </App>,
  );
}
