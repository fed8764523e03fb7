import { App, type AppProps } from '../src/App';
import { UiProviders } from '../src/UiProviders';
import { BrowserProblemPage } from './BrowserProblemPage';
import { DocumentAppearance } from './DocumentAppearance';
import { findBrowserProblem } from './findBrowserProblem';
import { renderPage } from './renderPage';

export function mountApp(props: AppProps): void {
  const problem = findBrowserProblem();
  renderPage(
    problem ? (
      <UiProviders device={props.device}>
        <BrowserProblemPage problem={problem} />
        <DocumentAppearance />
      </UiProviders>
    ) : (
      <App {...props}>
        <DocumentAppearance />
      </App>
    ),
  );
}
