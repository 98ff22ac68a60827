import { FREE_LIST_CAP } from '@restaurant-list/core/plan';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addFollower, addMember } from '../../../server/test/share-list';
import { seedList } from '../../../server/test/submit-edits';
import { startTestServer } from '../../../server/test/test-server';
import { createTestDevice, type TestDevice } from '../test-device';
import { getPredictableData } from './reference-model';
import { runSimulation } from './simulation';

const EDITS_PER_SEED = 500;
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const editCount = Number(process.env.SIMULATION_EDITS ?? EDITS_PER_SEED);
const seeds = Array.from(
  { length: Math.ceil(editCount / EDITS_PER_SEED) },
  (_, index) => firstSeed + index,
);

const server = await startTestServer();
afterAll(() => server.stop());

/** A Premium owner with a phone and two tabs, a free member with two phones, and a free follower. */
async function createDevices() {
  const [owner, member, follower] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { isCollaborative: true });
  await addMember(owner, listId, member);
  await addFollower(owner, listId, follower);

  const devices = await Promise.all(
    [owner, owner, member, member, follower].map((user) => createTestDevice(server, user)),
  );
  devices.push(await createTestDevice(server, owner, devices[0].storage));
  for (const device of devices) await device.engine.sync();
  return devices;
}

describe.each(seeds)('after the random edits and faults of seed %i', (seed) => {
  let devices: TestDevice[];
  let result: Awaited<ReturnType<typeof runSimulation>>;

  beforeAll(async () => {
    devices = await createDevices();
    await server.database.deleteFrom('mutationReceipts').execute();
    result = await runSimulation(devices, seed, EDITS_PER_SEED);
  });

  test('every outbox is empty', () => {
    expect(devices.flatMap((device) => device.state.unsentMutations)).toEqual([]);
  });

  test('exactly the edits that were not undone have a receipt', async () => {
    const receipts = await server.database
      .selectFrom('mutationReceipts')
      .select('mutationId')
      .execute();

    expect(receipts.map((receipt) => receipt.mutationId).sort()).toEqual(
      [...result.submittedIds].sort(),
    );
  });

  test('most edits were applied, so the run was not vacuous', () => {
    const outcomes = [...result.model.outcomesById.values()];

    expect(outcomes.filter(({ status }) => status === 'applied').length).toBeGreaterThan(
      outcomes.length / 2,
    );
  });

  test('each restarted device and a fresh download equal the reference model', async () => {
    for (const device of devices) {
      const newDevice = await createTestDevice(server, device.account);
      await newDevice.engine.sync();
      device.restart();

      const expectedData = result.model.getExpectedData(device.account.id);
      expect(getPredictableData(newDevice.state.collection)).toEqual(expectedData);
      expect(getPredictableData(device.state.collection)).toEqual(expectedData);
    }
  });

  test('no free user is past the list cap', () => {
    const ownedListCounts = devices
      .map((device) => device.state.collection)
      .filter(({ user }) => user.plan === 'free')
      .map(({ lists }) => lists.filter((list) => list.role === 'owner').length);

    expect(Math.max(...ownedListCounts)).toBeLessThanOrEqual(FREE_LIST_CAP);
  });
});
