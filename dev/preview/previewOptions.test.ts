import { formatPreviewQuery, parsePreviewOptions } from './previewOptions';

const PAGE_URL = 'http://127.0.0.1:5173/';

const parseQuery = query => parsePreviewOptions(`${PAGE_URL}?${new URLSearchParams(query)}`);

it("defaults to a simulator on the three ports after the page's", () => {
  expect(parseQuery({})).toMatchObject({
    deviceBaseUrl: 'http://127.0.0.1:5174',
    vendorApiBaseUrl: 'http://127.0.0.1:5175',
    controlBaseUrl: 'http://127.0.0.1:5176',
  });
});

it('removes the trailing slash of a base URL', () => {
  const options = parseQuery({ vendorApiBaseUrl: 'http://localhost:9000/v1/' });

  expect(options.vendorApiBaseUrl).toBe('http://localhost:9000/v1');
});

it.each([
  ['deviceBaseUrl', 'http://device.invalid'],
  ['deviceBaseUrl', 'http://127.0.0.1.invalid'],
  ['vendorApiBaseUrl', 'http://127.0.0.1@vendor.invalid'],
  ['controlBaseUrl', '//127.0.0.1'],
  ['os', 'windows'],
  ['safeAreaInsets', '47,0,34'],
])('rejects %s=%s and names the parameter', (name, value) => {
  expect(() => parseQuery({ [name]: value })).toThrow(`${name} is "${value}", expected`);
});

it('parses the query that it formats', () => {
  const options = parseQuery({ os: 'android', safeAreaInsets: '1,2,3,4' });

  expect(parsePreviewOptions(PAGE_URL + formatPreviewQuery(options))).toEqual(options);
});
