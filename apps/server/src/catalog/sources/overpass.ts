import { z } from 'zod';
import type { BoundingBox } from '../cells';
import type { InputRow } from '../loading/catalog-source';
import { createAreaRow } from './area-row';
import { fetchDataset } from './download';
import {
  convertOsmTags,
  FOOD_AMENITIES,
  FOOD_SHOPS,
  isFoodPlace,
  isNeighbourhood,
  NEIGHBOURHOOD_PLACES,
} from './osm-tags';

const QUERY_TIMEOUT_SECONDS = 300;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
type OsmPosition = z.infer<typeof positionSchema>;

const elementSchema = positionSchema.partial().extend({
  type: z.string(),
  id: z.number(),
  center: positionSchema.optional(),
  nodes: z.array(z.number()).default([]),
  tags: z.record(z.string(), z.string()).default({}),
});
type OsmElement = z.infer<typeof elementSchema>;

export const overpassResponseSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

/** Downloads the food places and neighbourhoods inside `boundingBox` from OpenStreetMap. */
export async function* downloadOverpassRows(
  overpassUrl: string,
  boundingBox: BoundingBox,
): AsyncGenerator<InputRow> {
  const url = new URL(overpassUrl);
  url.searchParams.set('data', buildQuery(boundingBox));
  // The public servers refuse a client that does not identify itself.
  const response = await fetchDataset(url, { headers: { 'user-agent': 'restaurant-list-loader' } });
  yield* convertOverpassResponse(overpassResponseSchema.parse(await response.json()));
}

export function* convertOverpassResponse({
  elements,
  remark,
}: z.infer<typeof overpassResponseSchema>): Generator<InputRow> {
  // A query that runs out of time or memory still has status 200, with part of its result.
  if (remark?.includes('error')) throw new Error(`the Overpass response is incomplete: ${remark}`);

  const nodesById = new Map(
    elements.filter(({ type }) => type === 'node').map((node) => [node.id, node]),
  );
  for (const element of elements.filter(({ tags }) => tags.name)) {
    const label = `${element.type}/${element.id}`;
    const id = `osm:${label}`;
    const { lat, lon } = getPosition(element, nodesById);
    if (isFoodPlace(element.tags)) {
      yield {
        kind: 'place',
        label,
        record: { id, lat, lng: lon, ...convertOsmTags(element.tags) },
      };
    } else if (isNeighbourhood(element.tags)) {
      const geometry = { type: 'Point', coordinates: [lon, lat] };
      yield createAreaRow({ id, name: element.tags.name, geometry }, label);
    }
  }
}

function buildQuery({ west, south, east, north }: BoundingBox): string {
  const selectors = Object.entries({
    amenity: FOOD_AMENITIES,
    shop: FOOD_SHOPS,
    place: NEIGHBOURHOOD_PLACES,
  }).map(([tag, values]) => `nwr["${tag}"~"^(${values.join('|')})$"]["name"];`);
  const bounds = [south, west, north, east].map((degrees) => degrees.toFixed(4)).join(',');
  return `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}][bbox:${bounds}];(${selectors.join('')});out center;`;
}

/** A way has a `center` only when the query asked for one. Otherwise its nodes give it. */
function getPosition(
  element: OsmElement,
  nodesById: Map<number, OsmElement>,
): Partial<OsmPosition> {
  if (element.center) return element.center;
  if (element.type === 'node') return element;

  const nodes = [...new Set(element.nodes)].flatMap((id) => nodesById.get(id) ?? []);
  return {
    lat: getMean(nodes.flatMap(({ lat }) => lat ?? [])),
    lon: getMean(nodes.flatMap(({ lon }) => lon ?? [])),
  };
}

function getMean(values: number[]): number | undefined {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : undefined;
}
