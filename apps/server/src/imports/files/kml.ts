import { parseCoordinates } from '@restaurant-list/core/coordinate-text';
import { MAX_TIP_LENGTH } from '@restaurant-list/core/place';
import { XMLParser } from 'fast-xml-parser';
import { compile } from 'html-to-text';
import { z } from 'zod';
import { ImportError } from '../import-error';
import {
  assertRowCount,
  createListDocument,
  createSourceList,
  mergeDocuments,
  type SourceDocument,
  type SourcePlace,
} from '../source-document';
import { parseLabelledRow } from './labelled-row';

export const DAMAGED_KML_MESSAGE = 'This KML file is damaged or incomplete. Export it again.';
export const NETWORK_LINK_MESSAGE =
  'This file only links to an online map. Paste the map’s link, or export it without “Keep data up to date”.';

const MAX_NESTING_DEPTH = 50;
const REPEATED_TAGS = new Set(['Document', 'Folder', 'Placemark', 'Data']);

// My Maps names the marker's icon in the style id, as in "#icon-1534-1A237E".
const CATEGORIES_BY_ICON: Record<string, string> = {
  1517: 'bar',
  1534: 'cafe',
  1573: 'seafood',
  1835: 'sushi',
  1879: 'bar',
};

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  maxNestedTags: MAX_NESTING_DEPTH,
  ignoreAttributes: (name) => name !== 'name',
  isArray: (tagName) => REPEATED_TAGS.has(tagName),
});

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: MAX_NESTING_DEPTH },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
  ],
});

const optionalText = z.string().catch('');
const pointSchema = z.object({ coordinates: z.string() }).optional().catch(undefined);

const placemarkSchema = z.looseObject({
  name: optionalText,
  description: optionalText,
  address: optionalText,
  styleUrl: optionalText,
  Point: pointSchema,
  MultiGeometry: z.object({ Point: pointSchema }).optional().catch(undefined),
  ExtendedData: z
    .object({ Data: z.array(z.object({ '@_name': optionalText, value: optionalText })) })
    .catch({ Data: [] }),
});
type Placemark = z.infer<typeof placemarkSchema>;

interface Container {
  name: string;
  NetworkLink?: unknown;
  Placemark: Placemark[];
  Document: Container[];
  Folder: Container[];
}

const containerSchema: z.ZodType<Container> = z.lazy(() =>
  z.object({
    name: optionalText,
    NetworkLink: z.unknown().optional(),
    Placemark: defineElements(placemarkSchema),
    Document: defineElements(containerSchema),
    Folder: defineElements(containerSchema),
  }),
);

function defineElements<Element>(schema: z.ZodType<Element>) {
  // The parser returns a string for an element without child elements.
  const toObject = (element: unknown) => (typeof element === 'string' ? {} : element);
  return z.array(z.preprocess(toObject, schema)).default([]);
}

/** A map with several layers gives one list for each. Otherwise the list has the map's name. */
export function parseKml(text: string, defaultTitle: string): SourceDocument {
  const root = parseRoot(text);
  const title = root.Document[0]?.name || defaultTitle;
  const containers = listContainers(root);
  const layers = containers.filter(({ Placemark }) => Placemark.length > 0);
  assertRowCount(layers.flatMap(({ Placemark }) => Placemark).length);
  if (layers.length === 0 && containers.some(({ NetworkLink }) => NetworkLink)) {
    throw new ImportError(NETWORK_LINK_MESSAGE);
  }
  const documents = layers.map(({ name, Placemark }) => {
    const list = createSourceList(layers.length > 1 && name ? name : title);
    return createListDocument(list, Placemark.map(parsePlacemark));
  });
  return mergeDocuments(title, documents);
}

function parseRoot(text: string): Container {
  try {
    const xml: unknown = xmlParser.parse(text.trim(), { allowBooleanAttributes: false });
    return z.object({ kml: containerSchema }).parse(xml).kml;
  } catch (cause) {
    throw new ImportError(DAMAGED_KML_MESSAGE, { cause });
  }
}

function listContainers(container: Container): Container[] {
  return [container, ...[...container.Document, ...container.Folder].flatMap(listContainers)];
}

function parsePlacemark(placemark: Placemark): SourcePlace {
  const { name, address, description, styleUrl, ExtendedData } = placemark;
  // A layer that was made from a spreadsheet keeps its columns in ExtendedData.
  const columns = ExtendedData.Data.filter((column) => column['@_name'] !== 'gx_media_links');
  const note = convertHtmlToText(description.slice(0, MAX_TIP_LENGTH));
  const place = parseLabelledRow(
    ['name', 'address', 'note', ...columns.map((column) => column['@_name'])],
    [name, address, note, ...columns.map(({ value }) => value)],
  );

  const point = placemark.Point ?? placemark.MultiGeometry?.Point;
  const [lngText = '', latText = ''] = point?.coordinates.split(',', 2) ?? [];
  const isShape = ['LineString', 'Polygon', 'MultiGeometry', 'Track'].some((tag) => placemark[tag]);
  return {
    ...place,
    coordinates: parseCoordinates(latText, lngText) ?? place.coordinates,
    category: CATEGORIES_BY_ICON[/^#icon-(\d+)/.exec(styleUrl)?.[1] ?? ''] ?? place.category,
    skipReason: isShape && !point ? 'notAPlace' : null,
  };
}
