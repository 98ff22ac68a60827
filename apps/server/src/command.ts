/** A problem with the environment or the arguments. Its message includes the fix. */
export class SetupError extends Error {}

/** Runs an entry point, and reports a SetupError as one message with no stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
