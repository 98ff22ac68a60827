import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { execa } from 'execa';
import { runCommand } from '../apps/server/src/command';
import { checkLargeInputs } from './fuzz/check-large-inputs';

const TEST_TIMEOUT_MS = 10 * MINUTE_MS;

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    scale: { type: 'string', default: '10' },
    /** Runs only the large inputs whose names match this regular expression. */
    'large-inputs': { type: 'string' },
  },
});

await runCommand(async () => {
  const namePattern = options['large-inputs'];
  if (namePattern === undefined && !(await runPropertyTests())) process.exitCode = 1;
  if (!(await checkLargeInputs(new RegExp(namePattern ?? '')))) process.exitCode = 1;
});

/** Runs every test file that imports `getRunParameters`, and returns whether all passed. */
async function runPropertyTests(): Promise<boolean> {
  console.log(`Property tests with --seed=${options.seed} --scale=${options.scale}`);
  const { failed } = await execa({
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: { FUZZ_SEED: options.seed, FUZZ_SCALE: options.scale },
  })`vitest related --run --testTimeout ${TEST_TIMEOUT_MS} packages/core/test/run-parameters.ts`;
  return !failed;
}
