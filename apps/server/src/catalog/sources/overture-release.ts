import { XMLParser } from 'fast-xml-parser';
import type { AsyncBuffer } from 'hyparquet';
import { z } from 'zod';
import type { BoundingBox } from '../cells';
import type { InputRow } from '../loading/catalog-source';
import { fetchDataset } from './download';
import { readOvertureParquet } from './overture-parquet';

/** Divisions go first, so that each place gets its neighbourhood as it is stored. */
const RELEASE_DIRECTORIES = [
  'theme=divisions/type=division',
  'theme=divisions/type=division_area',
  'theme=places/type=place',
];

export interface OvertureUrls {
  /** The STAC catalog that names the latest release. */
  catalogUrl: string;
  /** The S3 bucket that holds the releases. */
  bucketUrl: string;
}

const catalogSchema = z.object({ latest: z.string() });

const bucketObjectSchema = z.object({ Key: z.string(), Size: z.coerce.number() });
type BucketObject = z.infer<typeof bucketObjectSchema>;

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(bucketObjectSchema).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});
const listingParser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });

/** Streams the latest public release: all of it, or the part inside `boundingBox`. */
export async function* downloadOvertureRows(
  { catalogUrl, bucketUrl }: OvertureUrls,
  boundingBox?: BoundingBox,
): AsyncGenerator<InputRow> {
  const catalogResponse = await fetchDataset(catalogUrl);
  const { latest } = catalogSchema.parse(await catalogResponse.json());
  for (const directory of RELEASE_DIRECTORIES) {
    for (const object of await listParquetObjects(bucketUrl, `release/${latest}/${directory}/`)) {
      yield* readOvertureParquet(openBucketObject(bucketUrl, object), boundingBox);
    }
  }
}

async function listParquetObjects(bucketUrl: string, prefix: string): Promise<BucketObject[]> {
  const url = new URL(bucketUrl);
  url.search = new URLSearchParams({ 'list-type': '2', prefix }).toString();
  const objects = [];
  for (;;) {
    const response = await fetchDataset(url);
    const page = listingSchema.parse(listingParser.parse(await response.text())).ListBucketResult;
    objects.push(...page.Contents.filter(({ Key }) => Key.endsWith('.parquet')));
    if (!page.NextContinuationToken) break;
    url.searchParams.set('continuation-token', page.NextContinuationToken);
  }
  if (objects.length === 0) throw new Error(`the bucket has no Parquet files under ${prefix}`);
  return objects;
}

function openBucketObject(bucketUrl: string, { Key, Size }: BucketObject): AsyncBuffer {
  const url = `${bucketUrl.replace(/\/$/, '')}/${Key}`;
  return {
    byteLength: Size,
    async slice(start, end = Size) {
      const response = await fetchDataset(url, { headers: { range: `bytes=${start}-${end - 1}` } });
      return response.arrayBuffer();
    },
  };
}
