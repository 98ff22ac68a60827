import type { Coordinates } from '@restaurant-list/core/geo';

/** A restaurant that the source identifies in structured data, such as a post's tagged place. */
export interface TaggedPlace {
  name: string;
  address?: string;
  coordinates?: Coordinates;
  /** What the source says about it. */
  excerpt?: string;
}

/** The output of reading a post, page or screenshot, and the input of extraction. */
export interface SourceText {
  /** Plain text. In an article, each heading is a line that starts with "# ". */
  text: string;
  authorHandle?: string;
  taggedPlaces: TaggedPlace[];
}
