// Readers for the file formats of the native projects. Paths are relative to the project root.
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

export interface PbxObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
}

/** fast-xml-parser's ordered form: the children under the tag name, the attributes under `:@`. */
type OrderedNode = Record<string, unknown>;

const XML_PARSER = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  parseTagValue: false,
});

export function resolvePath(path: string): string {
  return join(__dirname, '../..', path);
}

export function readText(path: string): string {
  return readFileSync(resolvePath(path), 'utf8');
}

/** Returns the paths of the files at any depth, relative to `directory`. */
export function listFiles(directory: string): string[] {
  const paths = readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' });
  return paths.filter(path => /\.(xml|png|json|ttf)$/.test(path)).sort();
}

function toElement({ ':@': attributes = {}, ...content }: OrderedNode): XmlElement {
  const [[name, nodes]] = Object.entries(content) as [string, OrderedNode[]][];
  return {
    name,
    attributes: attributes as XmlElement['attributes'],
    children: nodes.filter(node => !('#text' in node)).map(toElement),
    text: nodes.map(node => node['#text'] ?? '').join(''),
  };
}

/** Returns the root element. Throws for malformed XML. */
export function readXml(path: string): XmlElement {
  return toElement(XML_PARSER.parse(readText(path), true)[0]);
}

/** Returns the descendants of `element` that have the tag `name`. */
export function findElements(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap(child =>
    child.name === name ? [child] : findElements(child, name),
  );
}

function toPlistValue({ name, children, text }: XmlElement): unknown {
  switch (name) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.name === 'key' ? [[child.text, toPlistValue(children[index + 1])]] : [],
        ),
      );
    case 'array':
      return children.map(toPlistValue);
    case 'true':
    case 'false':
      return name === 'true';
    default:
      return text;
  }
}

export function readPlist(path: string): Record<string, unknown> {
  return toPlistValue(readXml(path).children[0]) as Record<string, unknown>;
}

export function readXcodeObjects(): Record<string, PbxObject> {
  const { objects } = parsePbxproj(readText('ios/Throwlight.xcodeproj/project.pbxproj'));
  return objects as Record<string, PbxObject>;
}

/** Returns the app target's Debug and Release settings. */
export function readTargetSettings(): Record<string, unknown>[] {
  return Object.values(readXcodeObjects()).flatMap(({ buildSettings }) =>
    buildSettings?.PRODUCT_NAME ? [buildSettings] : [],
  );
}

/** Returns the paths of the files in the Xcode build phase of type `isa`, each within its group. */
export function readBuildPhasePaths(isa: string): string[] {
  const objectsById = readXcodeObjects();
  const buildFileIds = Object.values(objectsById).find(object => object.isa === isa)?.files ?? [];
  return buildFileIds.map(id => objectsById[objectsById[id].fileRef!].path!);
}

export function readPngHeader(path: string): { width: number; height: number; hasAlpha: boolean } {
  const bytes = readFileSync(resolvePath(path));
  const rgbColorType = 2;
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] !== rgbColorType,
  };
}
