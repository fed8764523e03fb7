/// <reference types="vite/client" />
import iconFontUrl from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './styles.css';
import { suppressEmulatedMouse } from './suppressEmulatedMouse';

/** Renders `content` into the document, with the app's fonts and styles. */
export function renderPage(content: ReactNode): void {
  document.fonts.add(
    new FontFace('FontAwesome6Free-Solid', `url(${iconFontUrl})`, {
      display: 'block',
    }),
  );
  document.addEventListener('pointerdown', suppressEmulatedMouse);
  createRoot(document.getElementById('root') as HTMLElement).render(content);
}
