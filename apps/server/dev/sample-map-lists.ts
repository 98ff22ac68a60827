import type { SampleSite } from './sample-site';

export const sampleMapLists: SampleSite = { samples: [], handleRequest: () => undefined };
