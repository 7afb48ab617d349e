import { XMLParser } from 'fast-xml-parser';
import { readText } from '../paths';

export type Attributes = Record<string, string | undefined>;
type Element = { ':@'?: Attributes } & Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

/** The attributes of each element at a path such as `manifest/application`. */
export function xmlElements(file: string, elementPath: string): Attributes[] {
  let found: Element[] = [];
  let children: Element[] = parser.parse(readText(file), true);
  for (const tag of elementPath.split('/')) {
    found = children.filter(child => tag in child);
    children = found.flatMap(element => element[tag] as Element[]);
  }
  return found.map(element => element[':@'] ?? {});
}
