import type { List } from '@restaurant-list/core/list';
import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEntries, useList, useUser } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useIsScrolledPast } from '../../ui/use-is-scrolled-past';
import { CollectionEmptyState } from '../places/collection-empty-state';
import { PlaceBrowser } from '../saved-search/place-browser';
import { SelectableScreen } from '../saved-search/selectable-screen';
import { usePlaceBrowser } from '../saved-search/use-place-browser';
import { ListSharingSection } from '../sharing/list-sharing-section';
import { ShareButton } from '../sharing/share-button';
import { AddPlacesButton } from './add-places-button';
import { describeEntry } from './describe-list';
import { EditListButton } from './edit-list-button';
import { ListHeading } from './list-heading';

/** The scroll offset at which the list's name leaves the screen and moves into the header. */
const NAME_OFFSET = 44;

export function ListDetailScreen({ listId }: { listId: string }) {
  const list = useList(listId);
  return list ? <StoredListScreen key={listId} list={list} /> : <MissingListScreen />;
}

function StoredListScreen({ list }: { list: List }) {
  const user = useUser();
  const entries = useEntries(list.id);
  const browser = usePlaceBrowser(entries);
  const { isScrolledPast, handleScroll } = useIsScrolledPast(NAME_OFFSET);
  const isOwner = list.role === 'owner';
  const isEditable = list.role !== 'follower';
  return (
    <SelectableScreen
      browser={browser}
      list={list}
      title={browser.isMapRequested || isScrolledPast ? list.name : 'List'}
      headerActions={
        isOwner && (
          <>
            <ShareButton list={list} />
            <EditListButton list={list} />
          </>
        )
      }
    >
      <PlaceBrowser
        browser={browser}
        isSelectable={isEditable}
        header={
          <ListHeading list={list} placeCount={entries.length} isOwner={isOwner}>
            {isEditable && <AddPlacesButton listId={list.id} />}
            <ListSharingSection list={list} />
          </ListHeading>
        }
        emptyState={
          <EmptyState
            glyph={MapPin}
            title="No places yet"
            message={
              isEditable
                ? "Add a new find, or places you've already saved."
                : "They'll appear here as they're added."
            }
          />
        }
        onScroll={handleScroll}
        getFootnote={(item) => describeEntry(item, list, user.id)}
      />
    </SelectableScreen>
  );
}

export function MissingListScreen() {
  return (
    <Screen title="List">
      <CollectionEmptyState
        glyph={ListX}
        title="This list is gone"
        message="It was deleted, or you no longer have access to it."
      >
        <Button label="See your lists" onPress={() => router.dismissTo('/my-lists')} />
      </CollectionEmptyState>
    </Screen>
  );
}
