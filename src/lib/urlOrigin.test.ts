import { hasSameOrigin, parseOrigin } from './urlOrigin';

// These are only compared as text. No request is made.
const BASE_URL = 'http://192.0.2.1';

describe('hasSameOrigin', () => {
  it.each([
    ['the bare origin', 'http://192.0.2.1'],
    ['a path, query and fragment', 'http://192.0.2.1/settings?tab=2#audio'],
    ['a query without a path', 'http://192.0.2.1?tab=2'],
    ['an uppercase scheme', 'HTTP://192.0.2.1/'],
    ['the default port', 'http://192.0.2.1:80/'],
    ['an @ in the query', 'http://192.0.2.1/?contact=pilot@other.test'],
  ])('accepts %s', (_description, url) => {
    expect(hasSameOrigin(url, BASE_URL)).toBe(true);
  });

  it.each([
    ['a longer address with the same prefix', 'http://192.0.2.10/'],
    ['the address as a subdomain', 'http://192.0.2.1.other.test/'],
    ['the address as userinfo', 'http://192.0.2.1@other.test/'],
    ['the address and port as userinfo', 'http://192.0.2.1:80@other.test/'],
    ['the address after a backslash', 'http://other.test\\@192.0.2.1/'],
    ['the address inside a query', 'http://other.test/?next=http://192.0.2.1/'],
    ['the address after an @ in a query', 'http://other.test/?a=@192.0.2.1'],
    ['another port', 'http://192.0.2.1:8080/'],
    ['another scheme', 'https://192.0.2.1/'],
    ['another host with an uppercase scheme', 'HTTP://other.test/'],
    ['a line break after the address', 'http://192.0.2.1\n.other.test/'],
    ['a relative URL', '/settings'],
  ])('rejects %s', (_description, url) => {
    expect(hasSameOrigin(url, BASE_URL)).toBe(false);
  });

  it('ignores the letter case of a host name', () => {
    expect(hasSameOrigin('http://DEVICE.test/', 'http://device.test')).toBe(true);
  });

  it('does not match two URLs that both lack an origin', () => {
    expect(hasSameOrigin('about:blank', 'about:blank')).toBe(false);
  });
});

describe('parseOrigin', () => {
  it('fills in the default port of https', () => {
    expect(parseOrigin('https://api.test/a')).toEqual({
      scheme: 'https',
      host: 'api.test',
      port: '443',
    });
  });

  it('reads an IPv6 host and its port', () => {
    expect(parseOrigin('http://[::1]:8080/')).toMatchObject({ host: '[::1]', port: '8080' });
  });
});
