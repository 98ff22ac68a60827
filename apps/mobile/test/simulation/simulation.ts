import { EDIT_TYPES } from '@restaurant-list/core/edit';
import { SECOND_MS } from '@restaurant-list/core/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { NetworkError } from '../../src/data/api-client';
import { NETWORKS, type Network, type TestDevice } from '../test-device';
import { buildEdit, editSeedArbitrary } from './random-edits';
import { createReferenceModel, getPredictableData } from './reference-model';

const START_TIME_MS = Date.parse('2026-01-01T00:00:00Z');
const EVENTS = [
  'sync',
  'syncDuringEdit',
  'crashDuringSync',
  'restart',
  'undo',
  'resendOldRequest',
] as const;

/** One edit on one device, and about half of the time an event with it. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1000),
  // Extra saves and additions keep the collections from emptying.
  type: fc.constantFrom(
    ...EDIT_TYPES,
    'place.save',
    'place.save',
    'place.save',
    'list.addEntries',
    'visit.log',
  ),
  editSeed: editSeedArbitrary,
  event: fc.option(fc.constantFrom(...EVENTS), { freq: 2 }),
  network: fc.constantFrom<Network>(...Object.values(NETWORKS)),
  writeCountBeforeCrash: fc.nat(20),
  oldRequestIndex: fc.nat(1000),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Makes `editCount` random edits under random faults, then syncs every device until it is current. */
export async function runSimulation(devices: TestDevice[], seed: number, editCount: number) {
  const model = createReferenceModel(devices.map((device) => device.state.collection));
  const submittedIds = new Set<string>();
  const oldRequests: (() => Promise<unknown>)[] = [];

  async function syncDevice(device: TestDevice, network: Network) {
    device.conditions.network = (request, sendRequest) => {
      async function sendAndRecord() {
        const response = await sendRequest(request);
        model.recordExchange(request, response);
        return response;
      }
      oldRequests.push(sendAndRecord);
      return network(request, sendAndRecord);
    };
    try {
      await device.engine.sync();
    } catch (error) {
      if (error instanceof NetworkError) return;
      throw error;
    }
    if (device.state.unsentMutations.length > 0) return;
    // Checking every time catches a difference that a later edit would overwrite.
    const expectedData = model.getExpectedData(device.account.id);
    expect(getPredictableData(device.state.collection)).toEqual(expectedData);
  }

  async function runStep(step: Step) {
    const device = devices[step.deviceIndex % devices.length];
    const runningSync = step.event === 'syncDuringEdit' && syncDevice(device, step.network);
    device.engine.submitEdit(buildEdit(step.type, step.editSeed, device.state.collection));
    const [mutation] = device.state.unsentMutations.slice(-1);
    submittedIds.add(mutation.id);
    await runningSync;

    switch (step.event) {
      case 'sync':
        return syncDevice(device, step.network);
      case 'crashDuringSync':
        device.storage.crashAfter(step.writeCountBeforeCrash);
        await syncDevice(device, NETWORKS.reliable);
        return device.restart();
      case 'restart':
        return device.restart();
      case 'undo':
        if (mutation.isUndoable) submittedIds.delete(mutation.id);
        return device.engine.undoEdit();
      case 'resendOldRequest':
        return oldRequests[step.oldRequestIndex % oldRequests.length]?.();
    }
  }

  const steps = fc.sample(stepArbitrary, { seed, numRuns: editCount, unbiased: true });
  for (const [index, step] of steps.entries()) {
    for (const device of devices) device.conditions.timeMs = START_TIME_MS + index * SECOND_MS;
    await runStep(step);
  }
  // The first pass empties the outboxes, and the second spreads their results.
  for (const device of [...devices, ...devices]) {
    device.engine.endUndo();
    await syncDevice(device, NETWORKS.reliable);
  }
  return { model, submittedIds };
}
