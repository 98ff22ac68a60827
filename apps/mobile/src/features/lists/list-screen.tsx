import type { ListEntry } from '@restaurant-list/core/list';
import type { PlaceItem } from '@restaurant-list/core/place-item';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { getMapsUrl, openExternalUrl } from '../places/external-links';
import { openPlace } from '../places/open-place';
import { PlaceBrowser } from '../saved-search/place-browser';
import { usePlaceBrowser } from '../saved-search/use-place-browser';
import { describeProgress } from './describe-list';
import { ListHeading, type ListHeadingProps } from './list-heading';

interface ListScreenProps {
  header: ListHeadingProps['list'];
  entries: readonly ListEntry[];
  footer?: ReactNode;
}

/** A read-only List Detail for a list that is not stored on the device, such as a shared link's. */
export function ListScreen({ header, entries, footer }: ListScreenProps) {
  const browser = usePlaceBrowser(entries);
  return (
    <Screen title={browser.isMapRequested ? header.name : 'Shared list'} footer={footer}>
      <PlaceBrowser
        browser={browser}
        header={<ListHeading list={header} placeCount={entries.length} />}
        emptyState={
          <EmptyState
            glyph={MapPin}
            title="No places yet"
            message="Follow this list to see places as they're added."
          />
        }
        getFootnote={describeProgress}
        onOpenItem={openItem}
      />
    </Screen>
  );
}

/** Place Detail reads from the device, which has no record of an unsaved entry of this list. */
function openItem({ place, isSaved }: PlaceItem) {
  if (isSaved) openPlace(place.providerPlaceId);
  else openExternalUrl(getMapsUrl(place));
}
