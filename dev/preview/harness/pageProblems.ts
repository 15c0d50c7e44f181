import type { BrowserContext } from '@playwright/test';
import { isLoopbackUrl } from '../loopback';

const LOCAL_URL_PATTERN = /^(about|blob|data):/;

/** Returns a list that grows with each uncaught error and each request outside loopback. */
export function collectPageProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', webError => {
    problems.push(`Uncaught error: ${webError.error().stack || webError.error()}`);
  });
  context.on('request', request => {
    if (!isLoopbackUrl(request.url()) && !LOCAL_URL_PATTERN.test(request.url())) {
      problems.push(`Request outside loopback: ${request.url()}`);
    }
  });
  // A fetch that the preview's policy blocks emits no request event.
  context.on('console', message => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) {
      problems.push(`Blocked request: ${message.text()}`);
    }
  });
  return problems;
}
