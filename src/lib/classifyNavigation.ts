import { hasSameOrigin } from './urlOrigin';

const EXTERNAL_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

/** `blank` is an empty document or an inline frame, neither of which makes a request. */
export type NavigationTarget = 'device' | 'blank' | 'external' | 'unsupported';

export function classifyNavigation(url: string, deviceBaseUrl: string): NavigationTarget {
  if (hasSameOrigin(url, deviceBaseUrl)) {
    return 'device';
  }
  if (['', 'about:blank', 'about:srcdoc'].includes(url)) {
    return 'blank';
  }
  return EXTERNAL_SCHEME_PATTERN.test(url) ? 'external' : 'unsupported';
}
