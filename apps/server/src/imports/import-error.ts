import { UNREADABLE_POST_MESSAGE } from '@restaurant-list/core/import-job';

/** Fails an ImportJob without a retry. The app shows `message` as the job's error. */
export class ImportError extends Error {}

export class UnreadablePostError extends ImportError {
  /** `devicePageUrl` is a page that the user's phone may be able to fetch instead. */
  constructor(readonly devicePageUrl: string | null = null) {
    super(UNREADABLE_POST_MESSAGE);
  }
}
