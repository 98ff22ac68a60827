import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { SetupError } from '../command';
import { parseEnvironment, type Environment } from '../environment';

export interface AppStoreOptions {
  bundleId: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  productIds: string[];
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  enableOnlineChecks: boolean;
}

export interface AppleSignInOptions {
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: KeyObject;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** A member is undefined when its settings are absent, and its endpoints then say so. */
export interface AppleServices {
  appStore?: AppStoreOptions;
  signIn?: AppleSignInOptions;
  iosApp?: { teamId: string; bundleId: string };
  androidApp?: { packageName: string; certificateFingerprints: string[] };
}

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** Throws a SetupError when a member has some of its settings but not all. */
export async function createAppleServices(environment: Environment): Promise<AppleServices> {
  return {
    appStore: await loadAppStoreOptions(environment),
    signIn: await loadSignInOptions(environment),
    iosApp: parseIosApp(environment),
    androidApp: parseAndroidApp(environment),
  };
}

async function loadAppStoreOptions(environment: Environment): Promise<AppleServices['appStore']> {
  const variables = parseOptionalGroup(environment, {
    own: {
      APPLE_APP_ID: z.coerce.number().int().positive(),
      APPLE_PRODUCT_IDS: listSchema,
      APPLE_ROOT_CERTIFICATE_PATHS: listSchema,
    },
    shared: { APPLE_BUNDLE_ID: z.string() },
  });
  return (
    variables && {
      bundleId: variables.APPLE_BUNDLE_ID,
      appAppleId: variables.APPLE_APP_ID,
      productIds: variables.APPLE_PRODUCT_IDS,
      rootCertificates: await Promise.all(
        variables.APPLE_ROOT_CERTIFICATE_PATHS.map(loadRootCertificate),
      ),
      enableOnlineChecks: true,
    }
  );
}

async function loadSignInOptions(environment: Environment): Promise<AppleServices['signIn']> {
  const variables = parseOptionalGroup(environment, {
    own: { APPLE_KEY_ID: z.string(), APPLE_PRIVATE_KEY_PATH: z.string() },
    shared: { APPLE_TEAM_ID: z.string(), APPLE_BUNDLE_ID: z.string() },
  });
  return (
    variables && {
      teamId: variables.APPLE_TEAM_ID,
      bundleId: variables.APPLE_BUNDLE_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: await loadPrivateKey(variables.APPLE_PRIVATE_KEY_PATH),
      fetch,
    }
  );
}

function parseIosApp(environment: Environment): AppleServices['iosApp'] {
  const variables = parseOptionalGroup(environment, {
    own: { APPLE_TEAM_ID: z.string() },
    shared: { APPLE_BUNDLE_ID: z.string() },
  });
  return variables && { teamId: variables.APPLE_TEAM_ID, bundleId: variables.APPLE_BUNDLE_ID };
}

function parseAndroidApp(environment: Environment): AppleServices['androidApp'] {
  const variables = parseOptionalGroup(environment, {
    own: { ANDROID_CERTIFICATE_FINGERPRINTS: listSchema },
    shared: { ANDROID_PACKAGE: z.string() },
  });
  return (
    variables && {
      packageName: variables.ANDROID_PACKAGE,
      certificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
  );
}

/** Returns undefined when no `own` variable is set. Otherwise every variable is required. */
function parseOptionalGroup<Own extends z.ZodRawShape, Shared extends z.ZodRawShape>(
  environment: Environment,
  { own, shared }: { own: Own; shared: Shared },
) {
  if (Object.keys(own).every((name) => environment[name] === undefined)) return undefined;
  return parseEnvironment(z.object(own).and(z.object(shared)), environment);
}

async function loadRootCertificate(path: string): Promise<Buffer> {
  try {
    return new X509Certificate(await readFile(path)).raw;
  } catch (cause) {
    throw new SetupError(`APPLE_ROOT_CERTIFICATE_PATHS: cannot read a certificate from ${path}`, {
      cause,
    });
  }
}

async function loadPrivateKey(path: string): Promise<KeyObject> {
  try {
    return createPrivateKey(await readFile(path));
  } catch (cause) {
    throw new SetupError(`APPLE_PRIVATE_KEY_PATH: cannot read a .p8 key from ${path}`, { cause });
  }
}
