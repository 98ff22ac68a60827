import type { SampleSite } from './sample-site';

export const samplePosts: SampleSite = { samples: [], handleRequest: () => undefined };
