import { openTestSocket } from '../test-socket';
import type { Actor, ResultsByRole, Scenario } from './scenario';

export interface RouteRequest {
  /** Values for the route's parameters. `:listId` and `:id` are the scenario's list and import. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export interface RouteCase {
  buildRequest?: (actor: Actor, scenario: Scenario) => RouteRequest | Promise<RouteRequest>;
  isWebSocket?: boolean;
  /** The HTTP status. */
  expected: ResultsByRole<number>;
}

export async function sendRouteRequest(
  route: string,
  { buildRequest, isWebSocket }: RouteCase,
  actor: Actor,
  scenario: Scenario,
): Promise<{ status: number; body: unknown }> {
  if (isWebSocket) return requestUpgrade(scenario.server.url, actor);

  const { params, query, body } = (await buildRequest?.(actor, scenario)) ?? {};
  const [method = '', pattern = ''] = route.split(' ');
  const values: Record<string, string> = {
    listId: scenario.listId,
    id: scenario.importId,
    ...params,
  };
  const path = pattern.replace(/:(\w+)/g, (parameter, name) => values[name] ?? parameter);
  return actor.sendRequest(method, `${path}?${new URLSearchParams(query)}`, body);
}

async function requestUpgrade(serverUrl: string, { token }: Actor) {
  try {
    const socket = await openTestSocket(serverUrl, { authorization: `Bearer ${token}` });
    return { status: 101, body: await socket.waitForPoke() };
  } catch (error) {
    return { status: Number(String(error).match(/response: (\d+)/)?.[1]), body: null };
  }
}
