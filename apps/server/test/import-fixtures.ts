import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { seedCatalog } from './seed-catalog';
import type { TestServer, TestUser } from './test-server';

/** Names the three restaurants that `seedCaptionPlaces` loads. */
export const CAPTION = [
  'Three places worth the trip to Leeds',
  '📍 Trattoria Zaffiro: order the gnocchi',
  '📍 Kumoya Ramen: go early',
  '📍 Brindlewick Bakery: cardamom buns',
].join('\n');

export function seedCaptionPlaces(server: Pick<TestServer, 'database'>) {
  const places = [
    { id: 'zaffiro', name: 'Trattoria Zaffiro', type: 'italian', lat: 53.8, lng: -1.55 },
    { id: 'kumoya', name: 'Kumoya Ramen', type: 'japanese', lat: 53.79, lng: -1.54 },
    { id: 'brindlewick', name: 'Brindlewick Bakery', type: 'bakery', lat: 53.81, lng: -1.53 },
  ];
  return seedCatalog(
    server,
    places.map((place, index) => ({
      ...place,
      address: `${index + 1} Mill Lane, Leeds`,
      city: 'Leeds',
    })),
  );
}

/** Inserts a job in review, which no worker changes, and returns its id. */
export async function seedImportJob(
  { database, clock }: TestServer,
  userId: string,
  input: string,
) {
  const { id } = await database
    .insertInto('importJobs')
    .values({
      userId,
      requestId: randomUUID(),
      kind: 'social',
      input,
      timeZone: 'UTC',
      status: 'review',
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Renders `text` as a PNG, black on white. */
export function renderTextImage(text: string) {
  return sharp({ text: { text, font: 'sans', dpi: 250, spacing: 30 } })
    .extend(40)
    .negate()
    .png()
    .toBuffer();
}

export async function getImportsUsed(user: TestUser): Promise<number> {
  return (await user.get('/me')).body.importsUsed;
}
