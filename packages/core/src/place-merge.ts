import {
  MAX_NOTE_LENGTH,
  MAX_TIP_COUNT,
  type Place,
  type PlaceDetails,
  type PlaceSource,
  type Tip,
} from './place';

export const MAX_CONFLICTING_NOTE_COUNT = 20;

/** One act of saving a place, by the user or by an import. */
export interface PlaceSave {
  details: PlaceDetails;
  source: PlaceSource;
  createdAt: string;
  /** An import may pass up to MAX_TIP_LENGTH characters. */
  note?: string;
  tips?: Tip[];
  /** This and `isClosed` apply only to a place that is not saved yet. */
  conflictingNotes?: string[];
  isClosed?: boolean;
}

/** Overwrites nothing in `savedPlace`. A note that is too long or meets another becomes a tip. */
export function mergePlaceSave(savedPlace: Place | undefined, save: PlaceSave): Place {
  const { details, source, createdAt, note = '', tips = [], isClosed = false } = save;
  const place = savedPlace ?? {
    ...details,
    note: '',
    conflictingNotes: selectConflictingNotes(note, save.conflictingNotes ?? []),
    tips: [],
    isClosed,
    source,
    createdAt,
  };
  const mergedNote = place.note === '' && note.length <= MAX_NOTE_LENGTH ? note : place.note;
  const noteTips = note === '' || note === mergedNote ? [] : [{ text: note, url: null }];
  return {
    ...place,
    note: mergedNote,
    tips: deduplicateTips([...place.tips, ...noteTips, ...tips]),
  };
}

interface NoteChange {
  note: string;
  previousNote: string;
  dismissedNotes?: string[];
}

/** Sets the note. Overwritten text that the author had not seen is kept in `conflictingNotes`. */
export function replaceNote(place: Place, change: NoteChange): Place {
  const { note, previousNote, dismissedNotes = [] } = change;
  const unseenNotes = place.note === previousNote ? [] : [place.note];
  const otherNotes = [...place.conflictingNotes, ...unseenNotes].filter(
    (otherNote) => !dismissedNotes.includes(otherNote),
  );
  return { ...place, note, conflictingNotes: selectConflictingNotes(note, otherNotes) };
}

/** Gives `place` new details. `duplicate` is another saved place that has their id, if any. */
export function correctPlace(place: Place, details: PlaceDetails, duplicate?: Place): Place {
  if (details.providerPlaceId === place.providerPlaceId) return { ...place, ...details };
  // `isClosed` described the wrong restaurant.
  if (!duplicate) return { ...place, ...details, isClosed: false };

  const note = duplicate.note || place.note;
  const otherNotes = [...duplicate.conflictingNotes, ...place.conflictingNotes, place.note];
  return {
    ...duplicate,
    note,
    conflictingNotes: selectConflictingNotes(note, otherNotes),
    tips: deduplicateTips([...duplicate.tips, ...place.tips]),
    createdAt: place.createdAt < duplicate.createdAt ? place.createdAt : duplicate.createdAt,
  };
}

function selectConflictingNotes(note: string, otherNotes: string[]): string[] {
  return [...new Set(otherNotes)]
    .filter((otherNote) => otherNote !== '' && otherNote !== note)
    .slice(-MAX_CONFLICTING_NOTE_COUNT);
}

function deduplicateTips(tips: Tip[]): Tip[] {
  const tipsByContent = new Map(tips.map((tip) => [JSON.stringify([tip.text, tip.url]), tip]));
  return [...tipsByContent.values()].slice(0, MAX_TIP_COUNT);
}
