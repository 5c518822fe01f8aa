import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { FileError } from '../FileError.js';
import { listPositions, normaliseProperties, parseSrsName, WGS84_SRID } from './feature.js';
import { checkFileSize } from './fileSize.js';
import { findAttribute, parseGmlGeometry } from './gmlGeometry.js';
import { XmlFragmentScanner } from './XmlFragmentScanner.js';

const MAX_GML_SIZE_MEGABYTES = 1000;
const MAX_DECLARATION_BYTES = 200;

const COLLECTION_TAG_PATTERN = /FeatureCollection$/;
const MEMBER_TAG_PATTERN = /(^|:)(featureMembers?|member)$/;
const BOUNDS_TAG_PATTERN = /(^|:)boundedBy$/;

const parser = new XMLParser({
  alwaysCreateTextNode: true,
  // This also enables numeric character references, such as &#163;.
  htmlEntities: true,
  ignoreAttributes: false,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
  jPath: false,
  parseTagValue: false,
  removeNSPrefix: true,
});

function isFeatureOrBounds(tagName, ancestorNames) {
  if (COLLECTION_TAG_PATTERN.test(tagName)) {
    return false;
  }
  if (ancestorNames.length === 0) {
    throw new SyntaxError(`the root element is <${tagName}>, not a FeatureCollection`);
  }
  return MEMBER_TAG_PATTERN.test(ancestorNames.at(-1)) || BOUNDS_TAG_PATTERN.test(tagName);
}

async function readDeclaredEncoding(filePath) {
  const start = await text(createReadStream(filePath, { end: MAX_DECLARATION_BYTES }));
  return /^<\?xml[^>]*\sencoding=["']([\w-]+)/.exec(start)?.[1] ?? 'utf-8';
}

async function* readFragments(filePath) {
  const decoder = new TextDecoder(await readDeclaredEncoding(filePath), { fatal: true });
  const scanner = new XmlFragmentScanner(isFeatureOrBounds);
  for await (const chunk of createReadStream(filePath)) {
    yield* scanner.scanChunk(decoder.decode(chunk, { stream: true }));
  }
  scanner.checkEnd();
}

// Servers disagree on the axis order that each spelling of EPSG:4326 implies. In Britain, latitude is the larger.
function putLongitudeFirst(geometry) {
  for (const position of listPositions(geometry)) {
    position.sort((first, second) => first - second);
  }
}

function createFeature(element, collectionSrsName) {
  const fields = Object.entries(element)
    .filter(([, children]) => Array.isArray(children) && '#text' in children[0])
    .map(([name, children]) => [name, children.map((child) => child['#text']).join(' ')]);
  const properties = normaliseProperties(Object.fromEntries(fields));

  const geometry = parseGmlGeometry(element);
  if (!geometry) {
    return { properties, geometry, srid: WGS84_SRID };
  }
  const srsName = findAttribute(element, 'srsName') ?? collectionSrsName;
  if (!srsName) {
    throw new SyntaxError('the geometry has no srsName; export the file in EPSG:27700 or EPSG:4326');
  }
  const srid = parseSrsName(srsName);
  if (srid === WGS84_SRID) {
    putLongitudeFirst(geometry);
  }
  return { properties, geometry, srid };
}

/**
 * Yields the features of a GML 2, 3.1 or 3.2 FeatureCollection, holding one in memory at a time.
 * @param {string} filePath
 * @returns {AsyncGenerator<import('./feature.js').Feature>}
 * @throws {FileError}
 */
export async function* readGmlFeatures(filePath) {
  await checkFileSize(filePath, MAX_GML_SIZE_MEGABYTES);
  let collectionSrsName;
  let featureNumber = 1;

  try {
    for await (const fragment of readFragments(filePath)) {
      const [[name, [element]]] = Object.entries(parser.parse(fragment));
      if (name === 'boundedBy') {
        collectionSrsName = findAttribute(element, 'srsName');
      } else {
        yield { ...createFeature(element, collectionSrsName), location: `feature ${featureNumber}` };
        featureNumber += 1;
      }
    }
  } catch (error) {
    throw new FileError(filePath, `feature ${featureNumber}: ${error.message}`);
  }
}
