import type { Edit } from '@restaurant-list/core/edit';
import type { Collection } from './collection';
import { getSortedKeys, readJson, type KeyValueStore } from './key-value-store';

const KEY_PREFIX = 'refused/';

/** A note or visit comment. The place's name is copied because a refusal often means it is gone. */
export interface TypedText {
  placeName: string;
  text: string;
}

/** The text of a refused edit, which stays on the device until the user discards it. */
export interface RefusedText extends TypedText {
  id: string;
  reason: string;
}

export function getTypedText({ places, visits }: Collection, edit: Edit): TypedText | undefined {
  const toTypedText = (text?: string, providerPlaceId = '') =>
    text ? { placeName: places.get(providerPlaceId)?.name ?? '', text } : undefined;

  switch (edit.type) {
    case 'place.save':
      return edit.note ? { placeName: edit.details.name, text: edit.note } : undefined;
    case 'place.setNote':
    case 'place.chooseNote':
      return toTypedText(edit.note, edit.providerPlaceId);
    case 'visit.log':
      return toTypedText(edit.visit.comment, edit.visit.providerPlaceId);
    case 'visit.update':
      return toTypedText(edit.changes.comment, visits.get(edit.visitId)?.providerPlaceId);
    default:
      return undefined;
  }
}

export function loadRefusedTexts(store: KeyValueStore): RefusedText[] {
  return getSortedKeys(store, KEY_PREFIX).flatMap((key) => readJson<RefusedText>(store, key) ?? []);
}

export function saveRefusedText(store: KeyValueStore, refusedText: RefusedText): void {
  store.set(KEY_PREFIX + refusedText.id, JSON.stringify(refusedText));
}

export function removeRefusedText(store: KeyValueStore, id: string): void {
  store.remove(KEY_PREFIX + id);
}
