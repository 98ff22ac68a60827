import { isStronglyCued, type Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import { getStems } from './stems';
import type { Span } from './tokens';
import { classifyParts } from './word-classes';

const MIN_CONTAINED_STEM_LENGTH = 5;
/** Between a name and its handle: "Lilia (@lilianewyork)". */
const GAP_BEFORE_HANDLE = /^ ?[(|–—-]? ?$/;

/** For each mention, the others that seem to name the same restaurant. */
export type Coreferences = Map<Mention, Mention[]>;

export function findCoreferences(mentions: Mention[], parsed: ParsedText): Coreferences {
  const names = mentions
    .filter(
      (mention) =>
        isStronglyCued(mention) || (mention.boundaryScore === 0 && mention.cues.length > 0),
    )
    .map((mention) => ({
      mention,
      stems: getStems(mention, parsed).filter(
        (stem) => classifyParts([...stem], parsed.classify) === 'distinctive',
      ),
    }));

  return new Map(
    names.map(({ mention, stems }) => [
      mention,
      names
        .filter(
          (other) =>
            other.mention !== mention &&
            (other.mention.key === mention.key ||
              stems.some((stem) => other.stems.includes(stem)) ||
              containsStem(mention, other.stems) ||
              containsStem(other.mention, stems) ||
              isNameWithHandle(mention, other.mention, parsed) ||
              isNameWithHandle(other.mention, mention, parsed)),
        )
        .map((other) => other.mention),
    ]),
  );
}

/** Gives each of `spans` to the last strongly cued name before it, and to that name's coreferences. */
export function assignToVenues<T extends Span>(
  spans: T[],
  coreferences: Coreferences,
  { localities }: ParsedText,
): Map<Mention, T[]> {
  const venues = [...coreferences.keys()].filter(
    (mention) => isStronglyCued(mention) && !localities.some(({ key }) => key === mention.key),
  );
  const spansByMention = new Map<Mention, T[]>();
  for (const span of spans) {
    const owner = venues.findLast(({ end }) => end <= span.start);
    for (const mention of owner ? [owner, ...(coreferences.get(owner) ?? [])] : []) {
      spansByMention.set(mention, [...(spansByMention.get(mention) ?? []), span]);
    }
  }
  return spansByMention;
}

function containsStem({ key }: Mention, stems: string[]): boolean {
  return stems.some((stem) => stem.length >= MIN_CONTAINED_STEM_LENGTH && key.startsWith(stem));
}

function isNameWithHandle(name: Mention, handle: Mention, { text }: ParsedText): boolean {
  const gapLength = handle.start - name.end;
  return (
    gapLength > 0 &&
    gapLength <= 3 &&
    handle.cues.includes('handle') &&
    name.cues.includes('properName') &&
    (isStronglyCued(name) || text[handle.start - 1] === '(') &&
    GAP_BEFORE_HANDLE.test(text.slice(name.end, handle.start))
  );
}
