import { App, type AppProps } from '../src/App';
import { DocumentAppearance } from './DocumentAppearance';
import { renderPage } from './renderPage';

export function mountApp(props: AppProps): void {
  renderPage(
    <App {...props}>
      <DocumentAppearance />
    </App>,
  );
}
