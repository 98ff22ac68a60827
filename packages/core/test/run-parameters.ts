const seed = Number(process.env.FUZZ_SEED ?? 1);
const runCountScale = Number(process.env.FUZZ_SCALE ?? 1);

/** Returns fast-check's parameters. `npm run fuzz` changes the seed and multiplies `runCount`. */
export function getRunParameters(runCount = 100) {
  return { seed, numRuns: runCount * runCountScale };
}
