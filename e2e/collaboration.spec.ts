import { addMember } from '../apps/server/test/share-list';
import { seedList, seedPlaces } from '../apps/server/test/submit-edits';
import { expect } from './support/fixtures';
import { copyLink, submitDisplayName, test } from './support/sharing';
import { signIn } from './support/sign-in';

test('a friend joins by invite, adds a place offline and is removed', async ({
  page,
  user,
  friendPage,
  server,
}) => {
  await server.grantPremium(user.id);
  await page.goto(`/list/${await seedList(user, { name: 'Italy', isCollaborative: true })}`);

  await test.step('the friend joins', async () => {
    await page.getByRole('button', { name: 'Invite people' }).click();
    await submitDisplayName(page, 'Ada');
    await friendPage.goto(await copyLink(page));
    await page.getByRole('button', { name: 'Close' }).click();
    await seedPlaces(await signIn(friendPage, server), [{ name: 'Osteria Luna' }]);
    await friendPage.getByRole('button', { name: 'Join list' }).click();
    await submitDisplayName(friendPage, 'Ben');
    await expect(page.getByRole('button', { name: 'Members You, Ben' })).toBeVisible();
    await expect(friendPage.getByRole('button', { name: 'Members Ada, You' })).toBeVisible();
  });

  await test.step('the friend adds a place offline', async () => {
    await friendPage.context().setOffline(true);
    await friendPage.getByRole('button', { name: 'Add places' }).click();
    await friendPage.getByRole('button', { name: 'Choose from my places' }).click();
    await friendPage.getByRole('checkbox', { name: 'Osteria Luna' }).click();
    await friendPage.getByRole('button', { name: 'Add 1 place' }).click();
    await expect(friendPage.getByText('Added by you')).toBeVisible();
    await friendPage.context().setOffline(false);
    await expect(page.getByText('Added by Ben')).toBeVisible();
  });

  await test.step('the owner removes the friend', async () => {
    await page.getByRole('button', { name: 'Members' }).click();
    await page.getByRole('button', { name: 'Remove Ben' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(friendPage.getByText('This list is gone')).toBeVisible();
  });
});

test('a member who leaves returns to their lists', async ({ page, user, server }) => {
  const owner = await server.signIn();
  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { isCollaborative: true });
  await addMember(owner, listId, user);
  await page.goto(`/list/${listId}`);

  await page.getByRole('button', { name: 'Members' }).click();
  await page.getByRole('button', { name: 'Leave list' }).click();
  await page
    .getByRole('dialog', { name: 'Leave this list?' })
    .getByRole('button', { name: 'Leave list' })
    .click();

  await expect(page.getByText('No lists yet')).toBeVisible();
});
