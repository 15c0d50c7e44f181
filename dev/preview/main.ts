import { createElement } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { CONFIG_ERROR_PATH, parsePreviewOptions } from './previewOptions';

const wideWindowQuery = matchMedia('(min-width: 900px) and (min-height: 500px)');

/** The pages load on demand, so that the panel's styles never apply to the app. */
async function renderPage(root: Root): Promise<void> {
  const options = parsePreviewOptions(location.href);
  const path = location.pathname.replace(/\/$/, '');
  const dependsOnWindowSize = !['/app', '/simulator', CONFIG_ERROR_PATH].includes(path);
  if (dependsOnWindowSize) {
    wideWindowQuery.addEventListener('change', () => location.reload());
  }

  if (path === '/simulator' || (dependsOnWindowSize && wideWindowQuery.matches)) {
    const { PanelPage } = await import('./panel/PanelPage');
    root.render(createElement(PanelPage, { options, showsPhone: dependsOnWindowSize }));
  } else {
    const { renderApp } = await import('./renderApp');
    await renderApp(root, options);
  }
}

const root = createRoot(document.getElementById('root') as HTMLElement);
renderPage(root).catch((error: Error) => {
  const message = `The preview could not start: ${error.message}`;
  root.render(createElement('p', { role: 'alert', className: 'startup-error' }, message));
  reportError(error);
});
