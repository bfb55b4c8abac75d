import { XMLParser } from 'fast-xml-parser';
import { UnreadableFileError } from './errors';

export const NESTING_LIMIT = 64;

/** As fast-xml-parser gives one: its children under its name, and its attributes under `:@`. */
export type XmlNode = { ':@'?: Record<string, string | undefined>; '#text'?: string } & Record<
  string,
  unknown
>;

/** Gives a parser for XML that stands `depth` elements down in its file. */
export function xmlParser(depth: number, stopNodes: string[] = []) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
    ignoreDeclaration: true,
    ignorePiTags: true,
    jPath: false,
    maxNestedTags: NESTING_LIMIT - depth - 1,
    stopNodes,
  });
  return (xml: string): XmlNode[] => {
    try {
      return parser.parse(xml);
    } catch (error) {
      if (!/nested tags/i.test(String(error))) throw error;
      throw new UnreadableFileError(`Its elements are nested more than ${NESTING_LIMIT} deep.`);
    }
  };
}

export const childrenOf = (node: XmlNode | undefined, name: string) =>
  (node?.[name] ?? []) as XmlNode[];

export const named = (nodes: XmlNode[], name: string) => nodes.filter((node) => node[name]);

/** The children of the first element with this name. */
export const inside = (nodes: XmlNode[], name: string) =>
  childrenOf(
    nodes.find((node) => node[name]),
    name,
  );

/** The trimmed text of the first element with this name; null when it is absent or blank. */
export const textOf = (nodes: XmlNode[], name: string) =>
  inside(nodes, name)
    .map((node) => node['#text'] ?? '')
    .join('')
    .trim() || null;
