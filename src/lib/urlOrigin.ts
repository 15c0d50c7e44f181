const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

// React Native's URL class misreads the host when the path or query contains "@".
const HTTP_URL_PATTERN = /^(https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#]|$)/i;

export interface UrlOrigin {
  scheme: string;
  host: string;
  port: string;
}

/** Returns null unless `url` is an absolute http or https URL without userinfo. */
export function parseOrigin(url: string): UrlOrigin | null {
  const [, rawScheme, host, port] = HTTP_URL_PATTERN.exec(url) ?? [];
  if (!rawScheme || !host) {
    return null;
  }
  const scheme = rawScheme.toLowerCase();
  return { scheme, host: host.toLowerCase(), port: port ?? DEFAULT_PORTS[scheme] ?? '' };
}

export function hasSameOrigin(url: string, baseUrl: string): boolean {
  const origin = parseOrigin(url);
  const baseOrigin = parseOrigin(baseUrl);
  return (
    origin !== null &&
    origin.scheme === baseOrigin?.scheme &&
    origin.host === baseOrigin.host &&
    origin.port === baseOrigin.port
  );
}
