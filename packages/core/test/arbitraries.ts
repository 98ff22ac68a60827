import fc from 'fast-check';

const CONTROL_CHARACTERS = ['\0', '\r\n', '\t', '\u2028', '\u202e', '\ufeff', '\uffff'];
const UNPAIRED_SURROGATES = ['\ud800', '\udfff'];
/** These change length under normalization, case mapping or UTF-8 encoding. */
const EXPANDING_CHARACTERS = ['ﷺ', 'İ', 'ß', 'e\u0301', '𠮷', '👩‍🍳'];
const SYNTAX_FRAGMENTS = [...`'"\\%_,{}[]<>&(*/`, '%00', '\\u0000', '&#0;', '../'];
const RESERVED_WORDS = ['__proto__', 'constructor', 'toString', 'NULL', 'NaN', '1e999'];
const BOUNDARY_DATES = ['0000-01-01', '0001-01-01', '2025-02-30', '9999-12-31'];

/** Long runs of these make a regular expression backtrack or a recursive parser overflow. */
export const REPEATED_UNITS = [
  ...'a9 \n[(<"@📍月',
  '\u0301\u0316',
  'a.',
  'A-',
  'a ',
  '1,',
  '<b>',
  '\\"',
];

/** Returns an arbitrary of malformed text, mixed with `tokens` of the format under test. */
export function createMalformedText(tokens: string[] = []) {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...CONTROL_CHARACTERS, ...UNPAIRED_SURROGATES, ...EXPANDING_CHARACTERS),
    fc.constantFrom(...SYNTAX_FRAGMENTS, ...RESERVED_WORDS),
    fc
      .tuple(fc.constantFrom(...REPEATED_UNITS), fc.constantFrom(1, 2, 10, 50, 2000))
      .map(([unit, count]) => unit.repeat(count)),
  );
  const fragments =
    tokens.length > 0
      ? fc.array(fc.oneof(fragment, fc.constantFrom(...tokens)), { maxLength: 20, size: 'max' })
      : fc.array(fragment, { maxLength: 4 });
  return fragments.map((parts) => parts.join(''));
}

export const malformedText = createMalformedText();

const boundaryDate = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_DATES),
    fc.constantFrom('', 'T00:00:00Z', `T23:59:59.${'9'.repeat(200)}Z`),
  )
  .map((parts) => parts.join(''));

const boundaryNumber = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324),
  fc.double(),
);

export const malformedValue = fc.oneof(
  malformedText,
  boundaryNumber,
  fc.jsonValue({ stringUnit: 'binary' }),
  fc.constant<unknown>(JSON.parse(buildNestedJson(1000))),
);

export function buildNestedJson(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

/** Returns an arbitrary of copies of `value` in which one member, at any depth, is replaced. */
export function mutateValue(value: unknown): fc.Arbitrary<unknown> {
  return fc.oneof(...listMutations(value));
}

/** Returns one arbitrary for `value` itself, and one for each of its descendants. */
function listMutations(value: unknown): fc.Arbitrary<unknown>[] {
  if (typeof value !== 'object' || value === null) {
    // Most replacements keep their type, so that they get past validation.
    return [fc.oneof({ arbitrary: getSameTypeArbitrary(value), weight: 4 }, malformedValue)];
  }
  const replaceMember = (key: string, member: unknown) =>
    Array.isArray(value) ? value.with(Number(key), member) : { ...value, [key]: member };
  const memberMutations = Object.entries(value).flatMap(([key, member]) =>
    listMutations(member).map((mutation) => mutation.map((mutant) => replaceMember(key, mutant))),
  );
  return [malformedValue, ...memberMutations];
}

function getSameTypeArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return boundaryNumber;
  if (typeof value === 'boolean') return fc.boolean();
  const text = String(value);
  if (/^\d{4}-\d\d-\d\d/.test(text)) return boundaryDate;
  if (/^[\d.]+$/.test(text)) return boundaryNumber.map(String);
  if (/^[\da-f-]{36}$/.test(text)) {
    return fc.oneof(fc.uuid(), fc.constant(text.toUpperCase()), malformedText);
  }
  return fc.oneof(
    malformedText,
    malformedText.map((suffix) => text + suffix),
  );
}

/** Returns an arbitrary of copies of `bytes` that are truncated or have some bytes overwritten. */
export function corruptBytes(bytes: Uint8Array): fc.Arbitrary<Buffer> {
  const offset = fc.nat(bytes.length - 1);
  const overwritten = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1 }).map((writes) => {
    const copy = Buffer.from(bytes);
    for (const [index, byte] of writes) copy[index] = byte;
    return copy;
  });
  return fc.oneof(
    overwritten,
    offset.map((length) => Buffer.from(bytes.subarray(0, length))),
  );
}
