import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { execa } from 'execa';
import { z } from 'zod';
import { runExpo } from './expo-cli';

const STAND_IN_PATH_PATTERN = /\/(dev|test)\/|\.test\.tsx?$/;

// The Hermes compiler has no Linux build for Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export async function checkBundles(context: TestContext): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'restaurant-list-bundles-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  await execa`npm run build --workspace @restaurant-list/server`;
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  await runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);

  const appDirectory = join(outputDirectory, '_expo/static/js');
  const bundles = [
    {
      name: 'iOS',
      directory: join(appDirectory, 'ios'),
      serviceFile: 'store-subscriptions.ios.ts',
    },
    { name: 'Android', directory: join(appDirectory, 'android'), serviceFile: 'token-store.ts' },
    { name: 'browser', directory: join(appDirectory, 'web'), serviceFile: 'token-store.web.ts' },
    { name: 'server', directory: 'apps/server/dist', serviceFile: 'smtp-mailer.ts' },
  ];
  for (const { name, directory, serviceFile } of bundles) {
    const sourcePaths = await listProjectSources(directory);

    await context.test(`the ${name} bundle contains ${serviceFile}`, () => {
      assert(sourcePaths.some((path) => path.endsWith(`/${serviceFile}`)));
    });
    await context.test(`the ${name} bundle contains nothing from dev/ or test/`, () => {
      assert.deepEqual(
        sourcePaths.filter((path) => STAND_IN_PATH_PATTERN.test(path)),
        [],
      );
    });
  }
}

/** Returns the paths outside node_modules that the source maps in `directory` name. */
async function listProjectSources(directory: string): Promise<string[]> {
  const sourcePaths: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMapJson = await readFile(join(directory, fileName), 'utf8');
    sourcePaths.push(...sourceMapSchema.parse(JSON.parse(sourceMapJson)).sources);
  }
  return sourcePaths.filter((path) => !path.includes('node_modules/'));
}
