import type { AppleServices } from '../../src/apple/services';
import type { Clock } from '../../src/clock';
import type { Api } from '../../src/http/api';

export interface FakeApple {
  services: AppleServices;
  /** Adds the routes that the app's dev store calls. */
  registerRoutes(server: Api): void;
}

export const createFakeApple: (clock: Clock) => Promise<FakeApple> = () =>
  Promise.resolve({ services: {}, registerRoutes() {} });
