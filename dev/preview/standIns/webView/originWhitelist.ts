const DEFAULT_ORIGIN_WHITELIST = ['http://*', 'https://*'];

function compilePattern(entry: string): RegExp {
  return new RegExp(`^${entry.replace(/[.+?^${}()|[\]\\]/g, '\\$&').replaceAll('*', '.*')}`);
}

/** As in react-native-webview, an entry matches a prefix of the origin, and "*" is a wildcard. */
export function matchesOriginWhitelist(
  url: string,
  originWhitelist: readonly string[] = DEFAULT_ORIGIN_WHITELIST,
): boolean {
  const origin = /^[a-z][a-z0-9+.-]+:(\/\/)?[^/]*/i.exec(url)?.[0] ?? '';
  return ['about:blank', ...originWhitelist].some(entry => compilePattern(entry).test(origin));
}
