import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ResolvedServerUrls } from 'vite';
import { LOOPBACK_ADDRESS } from '../loopback';

const configFile = path.join(__dirname, '../vite.config.mts');

/** For a static import, tsx would rewrite Vite, and with it the code that Vite emits into a build. */
const importVite = () => import('vite');

export interface PreviewServer {
  /** An origin, with no trailing slash. */
  url: string;
  close(): Promise<void>;
}

function getOrigin(resolvedUrls: ResolvedServerUrls | null): string {
  return new URL(resolvedUrls?.local[0] ?? '').origin;
}

/** Serves the sources with hot reloading. */
export async function startDevelopmentPreview(port: number): Promise<PreviewServer> {
  const { createServer } = await importVite();
  const server = await createServer({
    configFile,
    // Servers that shared this directory would replace each other's optimized dependencies.
    cacheDir: path.join(__dirname, `../../../node_modules/.vite/preview-${port}`),
    server: { host: LOOPBACK_ADDRESS, port, strictPort: true },
  });
  await server.listen();
  return { url: getOrigin(server.resolvedUrls), close: () => server.close() };
}

/** Builds into a temporary directory and serves it on a free port. `close` deletes the build. */
export async function startProductionPreview(): Promise<PreviewServer> {
  const { build, preview } = await importVite();
  const outDir = await mkdtemp(path.join(tmpdir(), 'roundout-preview-'));
  const deleteBuild = () => rm(outDir, { recursive: true, force: true });
  try {
    await build({ configFile, logLevel: 'error', build: { outDir } });
  } catch (error) {
    await deleteBuild();
    throw error;
  }

  const server = await preview({
    configFile,
    build: { outDir },
    preview: { host: LOOPBACK_ADDRESS, port: 0 },
  });
  return {
    url: getOrigin(server.resolvedUrls),
    close: () => server.close().finally(deleteBuild),
  };
}
