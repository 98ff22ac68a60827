/** Fails an ImportJob without a retry. The app shows `message` as the job's error. */
export class ImportError extends Error {}
