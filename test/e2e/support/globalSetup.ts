import { startProductionPreview } from '../../../dev/preview/harness/previewServer';

/** Serves one build for the whole run. Playwright calls the returned function at its end. */
export default async function servePreview() {
  const previewServer = await startProductionPreview();
  process.env.E2E_PREVIEW_URL = previewServer.url;
  return previewServer.close;
}
