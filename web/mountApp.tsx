import { enableScreens } from 'react-native-screens';
import { App, type AppProps } from '../src/App';
import { DocumentAppearance } from './DocumentAppearance';
import { renderPage } from './renderPage';

export function mountApp(props: AppProps): void {
  // Takes inactive tabs out of the layout, and so out of the keyboard's tab order.
  enableScreens();
  renderPage(
    <App {...props}>
      <DocumentAppearance />
    </App>,
  );
}
