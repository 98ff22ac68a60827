// Every weight of the extraction. They are added up, and act roughly as log odds.
// After changing one, run `npm run eval -- captions`.

/** Evidence that a mention names a restaurant that the text recommends. */
export const CUE_WEIGHTS = {
  tagged: 7,
  handle: 3.5,
  pin: 3,
  beforeAddress: 2,
  properName: 1.2,
  heading: 1.2,
  quoted: 2.4,
  hashtag: 0.4,
  oneOfFewHashtags: 0.7,
  localitySuffix: 1.1,
  venueLead: 1.6,
  beforeLocality: 1,
  caseless: 0.8,
  multipleWords: 0.5,
  venueWord: 0.7,
  listItem: 0.6,
  venuePredicate: 0.6,
  numberedItem: 0.2,
  dishLead: -2,
  localityLead: -1.5,
  author: -1.8,
  passingMention: -3,
  credit: -2,
  personalHandle: -2,
  companion: -0.5,
  tagRun: -1.7,
  sentenceCase: -1,
  headline: -0.5,
  otherVenue: -4,
};
export type Cue = keyof typeof CUE_WEIGHTS;

/** For each edge of a mention at which a longer name might go on. */
export const SOFT_BOUNDARY_WEIGHT = -0.4;

/** Evidence from the catalog and from the rest of the text. */
export const SALIENCE_WEIGHTS = {
  sameBuilding: 3,
  inVenueList: 2.2,
  inLowerCaseText: 1.2,
  repetition: 0.4,
  repeatedInHashtag: 0.3,
  nameScore: 1.5,
  boundaryScore: 1.2,
  regionScore: 0.2,
  gapToMostSalient: -0.3,
  secondary: -1.6,
  mostSalient: 0.6,
  area: -5,
  offTopic: -3,
  partialWord: -1,
  containingNames: -0.7,
};

/** What one shared word of each class says. A distinctive word is scaled by its rarity. */
export const SPECIFICITY_WEIGHTS = {
  filler: 0.2,
  locality: 0.5,
  ownType: 0.5,
  descriptor: 0.5,
  distinctive: 2.4,
  minExactName: 2.2,
  max: 3.6,
};

export const NAME_WEIGHTS = {
  /** By the strongest class of word that only the mention has, then that only the record has. */
  extraWords: {
    filler: { filler: 0, locality: -0.2, ownType: -0.4, descriptor: -0.6, distinctive: -1.3 },
    locality: { filler: 0, locality: -0.4, ownType: -0.4, descriptor: -0.6, distinctive: -1.3 },
    ownType: { filler: -0.2, locality: -0.4, ownType: -0.6, descriptor: -1.2, distinctive: -2 },
    descriptor: { filler: -0.8, locality: -1, ownType: -2, descriptor: -2, distinctive: -3.2 },
    distinctive: { filler: -2, locality: -2.6, ownType: -3, descriptor: -3.2, distinctive: -4 },
  },
  differentStart: -0.6,
  /** The record's name continues after several words that it shares with the mention. */
  leadingWords: -0.9,
  inflection: -0.4,
  restInText: 1.4,
  typo: -1.9,
  shortName: -0.5,
  specificityScale: 0.5,
  competingName: -0.4,
};

export const ADDRESS_WEIGHTS = { sameBuilding: 3, sameStreet: 0.3, unknown: 0, different: -2.5 };

/** Votes for the region that the text is about. */
export const REGION_WEIGHTS = {
  stated: 3,
  passing: 0.8,
  tag: 1.2,
  user: 0.9,
  restaurant: 0.8,
  smallCityScale: 0.5,
};

export const LOCATION_WEIGHTS = {
  atTaggedPosition: 2,
  outsideRegions: -4,
  /** Replaces `outsideRegions` when the text names no city. */
  farFromUser: -1.9,
  outsideOwnLocality: -2.2,
  localitySuffix: 0.4,
  insideOwnLocality: 0.4,
  namedArea: 0.4,
  exactName: 0.2,
  nearLocality: 1.2,
  nearLandmark: 1.2,
  farFromOwnLandmark: -2.2,
  nearUser: 0.15,
};

export const THRESHOLDS = {
  /** Cues and specificity that make a phrase worth a catalog lookup. */
  lookup: 1.5,
  /** Cues that make a name a candidate even when the catalog lacks it. */
  strongCue: 2.8,
  shownSalience: 3.5,
  selectedSalience: 4,
  /** Salience above this does not lower that of the other mentions any further. */
  certainSalience: 10,
  /** A region with this share of the main region's votes is as likely as the main one. */
  regionShare: 0.85,
  comparableName: -3.3,
  alternativeIdentity: -2,
  shownIdentity: -0.8,
  confidentIdentity: -0.3,
  /** A name score below this is a partial name, which can be ambiguous. */
  partialName: -0.5,
  /** A name score above this differs by a locality at most. */
  sameName: -0.3,
  ambiguityMargin: 0.35,
  /** The specificity from which a match counts towards a list, and a name votes for a region. */
  listedSpecificity: 1.2,
  votingSpecificity: 2.2,
  rareWordSpecificity: 1.6,
};
