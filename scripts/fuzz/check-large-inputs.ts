import { monitorEventLoopDelay } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import { isRunningStatus } from '@restaurant-list/core/import-job';
import { MINUTE_MS, SECOND_MS } from '@restaurant-list/core/time';
import pTimeout from 'p-timeout';
import { loadSamplePlaces } from '../../apps/server/dev/sample-places/load-sample-places';
import { createLogger } from '../../apps/server/src/logger';
import { runImport } from '../../apps/server/test/run-import';
import { startTestServer, type TestServer } from '../../apps/server/test/test-server';
import { LARGE_INPUTS, type LargeRequest } from './large-inputs';

const MAX_EVENT_LOOP_DELAY_MS = 2 * SECOND_MS;
const MAX_RESIDENT_MEGABYTES = 2048;
const POLL_INTERVAL_MS = 25;

/** Sends the inputs whose names match `namePattern` to a server, and returns whether all passed. */
export async function checkLargeInputs(namePattern: RegExp): Promise<boolean> {
  const inputs = Object.entries(LARGE_INPUTS).filter(([name]) => namePattern.test(name));
  let page: LargeRequest['page'];
  // Every 5xx response and every crash of a job is logged at this level.
  const errorLog: string[] = [];
  const server = await startTestServer({
    services: {
      logger: createLogger('error', { write: (line) => errorLog.push(line) }),
      outboundFetch: () => Promise.resolve(toResponse(page)),
    },
  });

  let failureCount = 0;
  try {
    const token = await prepareServer(server);
    for (const [name, buildRequest] of inputs) {
      const request = await buildRequest();
      page = request.page;
      const { outcome, delayMs } = await measureDelay(() => sendRequest(server, token, request));
      const hasPassed = errorLog.length === 0 && delayMs <= MAX_EVENT_LOOP_DELAY_MS;
      if (!hasPassed) failureCount++;
      const delay = `${delayMs.toFixed(0).padStart(5)} ms blocked`;
      console.log(
        `${hasPassed ? 'pass' : 'FAIL'} ${delay}  ${name} → ${outcome}`,
        ...errorLog.splice(0),
      );
    }
  } finally {
    await server.stop();
  }

  const residentMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(`${failureCount} of ${inputs.length} inputs failed`);
  console.log(`Peak memory: ${residentMegabytes} MB (limit ${MAX_RESIDENT_MEGABYTES} MB)`);
  return failureCount === 0 && residentMegabytes <= MAX_RESIDENT_MEGABYTES;
}

function toResponse(page: LargeRequest['page']): Response {
  if (!page) return new Response(null, { status: 404 });
  return new Response(page.text, { headers: { 'content-type': page.contentType } });
}

/** Returns the session token of a Premium user. */
async function prepareServer(server: TestServer): Promise<string> {
  await loadSamplePlaces(server);
  const user = await server.signIn();
  await server.grantPremium(user.id);
  // The first import loads the gazetteer and the word lists.
  await runImport(user, 'Dinner at Trattoria Sole');
  return user.token;
}

/** `delayMs` is the longest time for which the server could not have served another request. */
async function measureDelay(operation: () => Promise<string>) {
  const histogram = monitorEventLoopDelay();
  histogram.enable();
  // A delay is recorded only between two samples, which are 10 ms apart.
  await setTimeout(POLL_INTERVAL_MS);
  const outcome = await pTimeout(operation(), { milliseconds: MINUTE_MS });
  await setTimeout(POLL_INTERVAL_MS);
  histogram.disable();
  return { outcome, delayMs: histogram.max / 1e6 };
}

/** Downloads the import that the request starts, if any, and describes the result. */
async function sendRequest(server: TestServer, token: string, { path, body }: LargeRequest) {
  const headers = new Headers({ authorization: `Bearer ${token}` });
  if (typeof body === 'string') headers.set('content-type', 'application/json');
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  const { id } = (await response.json()) as { id?: string };
  if (!id) return `status ${response.status}`;

  const { error, candidateCount } = await waitForJob(server, id);
  // Not parsed, because this client shares the event loop that is measured.
  await (await fetch(`${server.url}/imports/${id}`, { headers })).arrayBuffer();
  return error ?? `${candidateCount} candidates`;
}

async function waitForJob({ database }: TestServer, id: string) {
  for (;;) {
    const job = await database
      .selectFrom('importJobs')
      .select(['status', 'error', 'candidateCount'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (!isRunningStatus(job.status)) return job;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
