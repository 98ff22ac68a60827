import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';
import { signIn } from './support/sign-in';

test('an injected inline script is blocked and reported', async ({ page, browserErrors }) => {
  await page.goto('/');
  await page.evaluate(() => {
    document.body.insertAdjacentHTML('beforeend', '<img src="data:," onerror="alert(1)">');
  });
  await expect
    .poll(() => browserErrors.splice(0))
    .toEqual(['Error: script-src-attr blocked inline']);
});

test('a map chunk that failed to download is loaded after reconnecting', async ({
  page,
  context,
  server,
}) => {
  await page.route('**/webgl-canvas*.js', (route) => route.abort());
  await page.goto('/');
  await signIn(page, server);
  await expect(page.getByText('Map unavailable')).toBeVisible();

  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await waitForMap(page, 0);
  await expect(page.getByText('Map unavailable')).toBeHidden();
});
