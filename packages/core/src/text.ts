import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const COMBINING_MARK_RUN = /[\p{M}\uff9e\uff9f]{30}/gu;
const COMBINING_GRAPHEME_JOINER = '\u034f';

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Splits long runs of combining marks first, because `normalize` sorts each in quadratic time. */
export function normalizeText(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  return text.replace(COMBINING_MARK_RUN, `$&${COMBINING_GRAPHEME_JOINER}`).normalize(form);
}

/** The base of every string that a client sends. */
export const textSchema = z.string().overwrite(removeUnstorableCharacters);
