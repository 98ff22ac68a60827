import type { Environment } from '../environment';

export type AppleServices = object;

export const createAppleServices: (environment: Environment) => Promise<AppleServices> = () =>
  Promise.resolve({});
