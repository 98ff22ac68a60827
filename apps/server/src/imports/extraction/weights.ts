// Every weight of the extraction. They are added up, and act roughly as log odds.
// After changing one, run `npm run eval -- captions`.

/** Evidence that a mention names a restaurant that the text recommends. */
export const CUE_WEIGHTS = {
  tagged: 7,
  handle: 3.3,
  pin: 3,
  beforeAddress: 2,
  properName: 1.8,
  heading: 1,
  quoted: 1.5,
  hashtag: 1.5,
  venueLead: 1.3,
  beforeLocality: 1.2,
  caseless: 0.8,
  listItem: 0.6,
  venuePredicate: 0.4,
  localityLead: -1.5,
  author: -1,
  aside: -3,
  credit: -2,
};
export type Cue = keyof typeof CUE_WEIGHTS;

export const BOUNDARY_WEIGHTS = { hard: 0, soft: -0.4, none: -2 };

/** Evidence from the catalog and from the rest of the text. */
export const SALIENCE_WEIGHTS = {
  sameBuilding: 3,
  inVenueList: 1.5,
  inLowerCaseText: 1.2,
  repetition: 0.5,
  overshadowed: -2.5,
};

/** What one shared word of each class says. A distinctive word is scaled by its rarity. */
export const SPECIFICITY_WEIGHTS = {
  filler: 0.2,
  locality: 0.5,
  descriptor: 0.5,
  distinctive: 2.4,
  max: 3.6,
};

export const NAME_WEIGHTS = {
  /** By the strongest class of word that only the mention has, then that only the record has. */
  extraWords: {
    filler: { filler: 0, locality: -0.2, descriptor: -0.6, distinctive: -1.6 },
    locality: { filler: 0, locality: -0.3, descriptor: -0.6, distinctive: -1.6 },
    descriptor: { filler: -0.7, locality: -0.9, descriptor: -2, distinctive: -3.2 },
    distinctive: { filler: -2, locality: -2.6, descriptor: -3.2, distinctive: -4 },
  },
  typo: -1.6,
  shortName: -0.5,
  specificityScale: 0.5,
  rival: -0.4,
};

export const ADDRESS_WEIGHTS = { sameBuilding: 3, sameStreet: 0.3, unknown: 0, different: -2.5 };

/** Votes for the region that the text is about. */
export const REGION_WEIGHTS = { stated: 3, passing: 0.8, tag: 0.8, user: 1.4, smallCityScale: 0.5 };

export const LOCATION_WEIGHTS = {
  atTaggedPosition: 2,
  outsideRegions: -4,
  outsideOwnLocality: -1,
  namedArea: 0.4,
  nearLocality: 1.2,
  nearUser: 0.15,
};

export const THRESHOLDS = {
  /** Cues and specificity that make a phrase worth a catalog lookup. */
  lookup: 1.5,
  /** Cues that make a name a candidate even when the catalog lacks it. */
  strongCue: 3,
  shownSalience: 3.3,
  tickedSalience: 4,
  alternativeIdentity: -2,
  shownIdentity: -0.8,
  confidentIdentity: 0,
  /** A name score below this is a partial name, which can have rivals. */
  partialName: -0.5,
  rivalMargin: 0.35,
  listedSpecificity: 1.2,
};
