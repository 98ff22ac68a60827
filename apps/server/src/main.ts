import { runCommand } from './command';
import { createOutboundFetch } from './outbound/outbound-fetch';
import { startProductionServer } from './production-server';

await runCommand(() => startProductionServer({ outboundFetch: createOutboundFetch() }));
