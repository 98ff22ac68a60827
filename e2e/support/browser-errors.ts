import type { BrowserContext } from '@playwright/test';

/** Appends the uncaught errors and policy violations of every page in `context` to `errors`. */
export async function collectBrowserErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error())));
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      reportError(new Error(`${effectiveDirective} blocked ${blockedURI}`)),
    );
  });
}
