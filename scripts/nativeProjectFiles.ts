import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { z } from 'zod/v3';
import { readTextFile } from './repository';

export const NETWORK_SECURITY_CONFIG_PATH =
  'android/app/src/main/res/xml/network_security_config.xml';

export const INFO_PLIST_PATH = 'ios/Roundout/Info.plist';

const xmlParser = new XMLParser({
  alwaysCreateTextNode: true,
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (_name, _path, _isLeafNode, isAttribute) => !isAttribute,
  parseTagValue: false,
  removeNSPrefix: true,
});

/** Every element is an array, its text is `#text`, and attributes lose their namespace prefix. */
export const readXmlFile = (filePath: string): unknown =>
  xmlParser.parse(readTextFile(filePath), true);

export const readPlistFile = (filePath: string): unknown => plist.parse(readTextFile(filePath));

const domainConfigSchema = z.object({ domain: z.array(z.object({ '#text': z.string() })) });

const networkSecurityConfigSchema = z.object({
  'network-security-config': z.tuple([
    z.object({ 'domain-config': z.array(domainConfigSchema).default([]) }),
  ]),
});

const infoPlistSchema = z.object({
  NSAppTransportSecurity: z.object({ NSExceptionDomains: z.record(z.unknown()).default({}) }),
});

/** Returns the hosts that have a cleartext exception, by the path of the file that lists them. */
export function readCleartextHosts(): Record<string, string[]> {
  const [androidConfig] = networkSecurityConfigSchema.parse(
    readXmlFile(NETWORK_SECURITY_CONFIG_PATH),
  )['network-security-config'];
  const { NSAppTransportSecurity } = infoPlistSchema.parse(readPlistFile(INFO_PLIST_PATH));
  return {
    [NETWORK_SECURITY_CONFIG_PATH]: androidConfig['domain-config']
      .flatMap(({ domain }) => domain)
      .map(domain => domain['#text']),
    [INFO_PLIST_PATH]: Object.keys(NSAppTransportSecurity.NSExceptionDomains),
  };
}
