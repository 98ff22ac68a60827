import type { List } from '@restaurant-list/core/list';
import type { PlaceItem } from '@restaurant-list/core/place-item';
import { joinDetails } from '../../ui/format';

export function describeOwner({ ownerName }: Pick<List, 'ownerName'>): string {
  return `by ${ownerName || 'a friend'}`;
}

/** Tells the viewer alone what they have done with an entry of a shared list. */
export function describeProgress({ isSaved, rating }: PlaceItem): string {
  if (rating !== undefined) return 'Visited';
  return isSaved ? 'Saved' : '';
}

/** Returns the footnote of an entry's row. It is empty in a list that only the user adds to. */
export function describeEntry(item: PlaceItem, list: List, userId: string): string {
  if (list.role === 'follower') return describeProgress(item);
  if (!list.isCollaborative) return '';

  const authors = [
    { id: userId, displayName: 'you' },
    { id: list.ownerId, displayName: list.ownerName },
    ...list.members,
  ];
  const author = authors.find(({ id }) => id === item.addedBy);
  const authorName = author ? author.displayName || 'a member' : 'a former member';
  // "Saved" is implied by "Added by you".
  const isProgressImplied = item.addedBy === userId && item.rating === undefined;
  return joinDetails(!isProgressImplied && describeProgress(item), `Added by ${authorName}`);
}
