import { toDestination, type Destination } from '@restaurant-list/core/import-confirmation';
import type { SourceList } from '@restaurant-list/core/map-source';
import { FREE_LIST_CAP } from '@restaurant-list/core/plan';
import {
  getSourceListTargets,
  type SourceListTarget,
} from '@restaurant-list/core/source-list-targets';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useLists, usePlan } from '../../data/collection-hooks';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ListEmoji, ListGlyph } from '../lists/list-emoji';
import { ListPicker } from '../lists/list-picker';

const TARGET_SUBTITLES: Record<SourceListTarget['type'], string> = {
  new: 'New list',
  existing: 'Adds to your list',
  overCap: 'No room on the free plan',
  excluded: 'Places only, without this list',
};

const LIST_CAP_FOOTER = `The free plan has ${FREE_LIST_CAP} lists. Places from the others are still saved to your map.`;

type DestinationChoice = ReturnType<typeof useDestinationChoice>;

/** The source's own lists are the destination. When none of them is kept, the user may pick one. */
export function useDestinationChoice(sourceLists: SourceList[]) {
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([]);
  const [listId, setListId] = useState<string | null>(null);
  const targets = getSourceListTargets({
    sourceLists,
    excludedIndexes: new Set(excludedIndexes),
    userLists: useLists(),
    plan: usePlan(),
  });
  const destination: Destination = targets.some(isKept)
    ? { type: 'sourceLists', excludedIndexes }
    : toDestination(listId);

  function toggleList(index: number) {
    setExcludedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }
  const excludeAllLists = () => setExcludedIndexes([...sourceLists.keys()]);
  return { destination, targets, toggleList, excludeAllLists, listId, setListId };
}

export function DestinationPicker({ choice }: { choice: DestinationChoice }) {
  const { destination, targets, toggleList, excludeAllLists, listId, setListId } = choice;
  const isOverCap = targets.some(({ type }) => type === 'overCap');
  const openPaywall = () => router.push('/paywall');
  return (
    <>
      {targets.length > 0 && (
        <Section
          title={targets.length === 1 ? 'Keep as a list' : 'Keep as lists'}
          footer={isOverCap ? LIST_CAP_FOOTER : undefined}
        >
          {targets.map((target, index) => (
            <Row
              key={index}
              role="checkbox"
              title={target.name}
              subtitle={TARGET_SUBTITLES[target.type]}
              leading={<ListEmoji emoji={target.emoji} />}
              isChecked={isKept(target)}
              onPress={target.type === 'overCap' ? openPaywall : () => toggleList(index)}
            />
          ))}
          {destination.type === 'sourceLists' && (
            <Row
              title="Choose another list"
              titleColor="tint"
              leading={<ListGlyph glyph={List} />}
              onPress={excludeAllLists}
            />
          )}
        </Section>
      )}
      {destination.type !== 'sourceLists' && <ListPicker listId={listId} onChange={setListId} />}
    </>
  );
}

function isKept({ type }: SourceListTarget): boolean {
  return type === 'new' || type === 'existing';
}
