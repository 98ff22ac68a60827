import type { EditOf } from '@restaurant-list/core/edit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildVisit } from '../../test/builders';
import { downloadCollection, seedPlaces, submitEdit, submitEdits } from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';

const visit = buildVisit('p_sole');

const server = await startTestServer();
afterAll(() => server.stop());

let user: TestUser;
beforeEach(async () => {
  server.clock.setTime('2026-12-31T20:00:00Z');
  user = await server.signIn();
  await seedPlaces(user, [{ providerPlaceId: visit.providerPlaceId }]);
});

function logVisit(date: string, timeZone = 'UTC') {
  return submitEdit(user, { type: 'visit.log', visit: { ...visit, date }, timeZone });
}

function updateVisit(changes: EditOf<'visit.update'>['changes']) {
  return submitEdit(user, { type: 'visit.update', visitId: visit.id, changes, timeZone: 'UTC' });
}

test('a future date is refused', async () => {
  expect(await logVisit('2027-01-01')).toMatchObject({ code: 'future_date' });
});

test('today at 09:00 in Auckland is not refused as future', async () => {
  expect(await logVisit('2027-01-01', 'Pacific/Auckland')).toMatchObject({ status: 'applied' });
});

test('a visit on 31 December at 20:00 in Los Angeles stays in that year', async () => {
  server.clock.setTime('2027-01-01T04:00:00Z');
  await logVisit('2026-12-31', 'America/Los_Angeles');

  expect((await downloadCollection(user)).visits).toMatchObject([{ date: '2026-12-31' }]);
});

test('an update changes only the fields that it names', async () => {
  await logVisit(visit.date);
  await updateVisit({ rating: 2 });

  expect((await downloadCollection(user)).visits).toEqual([{ ...visit, rating: 2 }]);
});

test('an update to a future date is refused', async () => {
  await logVisit(visit.date);

  expect(await updateVisit({ date: '2027-01-01' })).toMatchObject({ code: 'future_date' });
});

test('a visit logged further east can be updated on the same day', async () => {
  await logVisit('2027-01-01', 'Pacific/Auckland');

  expect(await updateVisit({ date: '2027-01-01', rating: 5 })).toMatchObject({ status: 'applied' });
});

test('an update does not revive a deleted visit', async () => {
  await logVisit(visit.date);
  await submitEdits(user, { type: 'visit.delete', visitId: visit.id });
  await updateVisit({ rating: 2 });

  expect((await downloadCollection(user)).visits).toEqual([]);
});
