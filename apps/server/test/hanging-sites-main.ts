// The production server, except that every outside site is a loopback server that hangs.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runCommand } from '../src/command';
import { startProductionServer } from '../src/production-server';

const hangingSite = createServer((request, response) => {
  if (request.url === '/partial-body') response.setHeader('content-type', 'text/html').write('<p>');
});
await once(hangingSite.listen(0, '127.0.0.1'), 'listening');
const { port } = hangingSite.address() as AddressInfo;

await runCommand(() =>
  startProductionServer({
    outboundFetch: (url, init) => fetch(`http://127.0.0.1:${port}${url.pathname}`, init),
  }),
);
