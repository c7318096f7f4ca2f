import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

export function resolvePath(relativePath: string): string {
  return path.join(__dirname, '..', relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Throws for malformed XML. Attributes become properties, without their namespace prefix. */
export function readXml(relativePath: string): ReturnType<XMLParser['parse']> {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  return new XMLParser(options).parse(readText(relativePath), true);
}
