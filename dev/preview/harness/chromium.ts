import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOSTS } from '../loopback';

/** Chromium's own background requests fail too, since no other host resolves. */
const HOST_RESOLVER_RULES = ['MAP * ~NOTFOUND', ...LOOPBACK_HOSTS.map(host => `EXCLUDE ${host}`)];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('No chromium executable on PATH. Install Chromium, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${HOST_RESOLVER_RULES.join(', ')}`],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions());
}
