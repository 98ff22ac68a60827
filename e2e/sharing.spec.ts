import type { Page } from '@playwright/test';
import { ACTIVITY_PAGE_SIZE } from '../apps/server/src/sharing/activity/activity-page';
import { seedCatalog } from '../apps/server/test/seed-catalog';
import { addFollower, addPlacesToList, createLinkToken } from '../apps/server/test/share-list';
import {
  downloadCollection,
  seedList,
  seedPlaces,
  submitEdits,
} from '../apps/server/test/submit-edits';
import { generateEmail, type TestUser } from '../apps/server/test/test-server';
import { expect } from './support/fixtures';
import { copyLink, submitDisplayName, test } from './support/sharing';
import { getCodeField, signIn, submitCode, submitEmail } from './support/sign-in';

const NOTE = 'Ask for the corner table';
const RECORD = {
  id: 'test:osteria-lanterna',
  name: 'Osteria Lanterna',
  address: '9 Via del Faro, Genoa',
  lat: 44.4,
  lng: 8.9,
  type: 'italian',
};

test.beforeAll(({ server }) => seedCatalog(server, [RECORD]));

async function seedItalyList(owner: TestUser) {
  const places = await seedPlaces(owner, [{ name: 'Trattoria Sole', note: NOTE }]);
  return seedList(owner, { name: 'Italy', places });
}

/** Opens the share sheet of a new list, and returns its link. */
async function shareNewList(page: Page, owner: TestUser) {
  await page.goto(`/list/${await seedItalyList(owner)}`);
  await page.getByRole('button', { name: 'Share list' }).click();
  await submitDisplayName(page, 'Ada');
  return copyLink(page);
}

async function addRecordWithNote(page: Page) {
  await page.getByRole('button', { name: 'Add places' }).click();
  await page.getByRole('searchbox', { name: 'Restaurant name' }).fill(RECORD.name);
  await page.getByRole('button', { name: RECORD.address }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await page.getByRole('button', { name: 'Done' }).click();
}

for (const { transport, isSocketBlocked } of [
  { transport: 'over the WebSocket', isSocketBlocked: false },
  { transport: 'with the WebSocket blocked', isSocketBlocked: true },
]) {
  test(`acceptance 9: a follower sees a new place but no notes, ${transport}`, async ({
    page,
    user,
    friendPage,
    server,
  }) => {
    const frames: string[] = [];
    friendPage.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
    );
    if (isSocketBlocked) await friendPage.routeWebSocket('**/live', (socket) => socket.close());

    await friendPage.goto(await shareNewList(page, user));
    const friend = await signIn(friendPage, server);
    await expect(friendPage.getByText('Trattoria Sole')).toBeVisible();
    await friendPage.getByRole('button', { name: 'Follow' }).click();
    await submitDisplayName(friendPage, 'Ben');
    await expect(friendPage.getByRole('button', { name: 'Unfollow' })).toBeVisible();
    await friendPage.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: 'Close' }).click();
    await addRecordWithNote(page);

    const activityTab = friendPage.getByRole('tab', { name: 'Activity' });
    await expect(activityTab).toContainText('1');
    await activityTab.click();
    await expect(activityTab).toHaveText('Activity');
    await expect(friendPage.getByRole('img', { name: 'New' })).toBeVisible();
    await friendPage
      .getByRole('button', { name: /Osteria Lanterna Ada added to .+ Italy/ })
      .click();
    await friendPage.getByRole('button', { name: /^Osteria Lanterna/ }).click();
    await expect(friendPage.getByRole('button', { name: 'Save to my places' })).toBeVisible();
    await expect(friendPage.getByText(NOTE)).toHaveCount(0);
    expect(JSON.stringify(await downloadCollection(friend))).not.toContain(NOTE);
    expect(frames.length === 0).toBe(isSocketBlocked);
  });
}

test('acceptance 10: a revoked link is no longer shared', async ({
  page,
  user,
  friendPage,
  server,
}) => {
  const oldLink = await shareNewList(page, user);
  await friendPage.goto(oldLink);
  await signIn(friendPage, server);
  await expect(friendPage.getByText('Trattoria Sole')).toBeVisible();

  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  await friendPage.goto(oldLink);
  await expect(friendPage.getByText('This list is no longer shared')).toBeVisible();
  expect(await copyLink(page)).not.toBe(oldLink);
});

test('a link opened while signed out lands on its list after a restart', async ({
  page,
  server,
}) => {
  const owner = await server.signIn();
  const email = generateEmail();
  await page.goto(`/s/${await createLinkToken(owner, await seedItalyList(owner), 'share')}`);
  await submitEmail(page, email);
  await getCodeField(page).waitFor();

  await page.goto('/');
  await submitCode(page, server.mailer.getLatestCode(email));

  await expect(page.getByRole('heading', { name: 'Italy' })).toBeVisible();
});

test("one tap saves a friend's entry, with the dataset's address", async ({
  page,
  user,
  server,
}) => {
  const owner = await server.signIn();
  const { id: providerPlaceId, name, lat, lng, address } = RECORD;
  const listId = await seedList(owner, {
    places: await seedPlaces(owner, [{ providerPlaceId, name, lat, lng }]),
  });
  await addFollower(owner, listId, user);
  await page.goto(`/list/${listId}`);

  await page.getByRole('button', { name: `Save ${name}` }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect.poll(() => downloadCollection(user)).toMatchObject({ places: [{ name, address }] });
});

test('a follower who reconnects sees what was added meanwhile', async ({ page, user, server }) => {
  const owner = await server.signIn();
  const listId = await seedItalyList(owner);
  await addFollower(owner, listId, user);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByText('Nothing new yet').waitFor();

  await page.context().setOffline(true);
  await addPlacesToList(owner, listId, ['Luna', 'Mare', 'Stella']);
  await page.context().setOffline(false);

  await expect(page.getByText('Luna, Mare and 1 more')).toBeVisible();
});

test('Activity stays readable after a restart without the server', async ({
  page,
  user,
  server,
}) => {
  await server.grantPremium(user.id);
  await addPlacesToList(user, await seedList(user, { isCollaborative: true }), ['Luna']);
  await page.goto('/updates');
  await page.getByText('Luna').waitFor();

  await page.route('**/activity', (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('Luna')).toBeVisible();
});

test('scrolling Activity loads older items', async ({ page, user, server }) => {
  await server.grantPremium(user.id);
  const listId = await seedList(user, { isCollaborative: true });
  await addPlacesToList(user, listId, ['Oldest']);
  const newerPlaces = await seedPlaces(user, Array(ACTIVITY_PAGE_SIZE).fill({ name: 'Newer' }));
  for (const { providerPlaceId } of newerPlaces) {
    await submitEdits(user, {
      type: 'list.addEntries',
      listId,
      providerPlaceIds: [providerPlaceId],
    });
  }
  await page.goto('/updates');
  await page.getByText('Newer').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Oldest').isVisible()).toBe(true);
  }).toPass();
});
