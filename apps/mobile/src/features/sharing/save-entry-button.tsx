import type { PlaceRef } from '@restaurant-list/core/place';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { usePlace } from '../../data/collection-hooks';
import { IconButton } from '../../ui/icon-button';
import { useSaveSharedPlace } from './use-save-shared-place';

export function SaveEntryButton({ placeRef }: { placeRef: PlaceRef }) {
  const savedPlace = usePlace(placeRef.providerPlaceId);
  const saveSharedPlace = useSaveSharedPlace();
  if (savedPlace) return null;
  return (
    <IconButton
      label={`Save ${placeRef.name}`}
      glyph={BookmarkPlus}
      onPress={() => saveSharedPlace(placeRef)}
    />
  );
}
