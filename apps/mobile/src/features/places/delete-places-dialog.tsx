import { useSyncEngine } from '../../data/account-provider';
import { Dialog } from '../../ui/dialog';
import { formatCount } from '../../ui/format';

interface DeletePlacesDialogProps {
  providerPlaceIds: string[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeletePlacesDialog({
  providerPlaceIds,
  onDeleted,
  onCancel,
}: DeletePlacesDialogProps) {
  const { submitEdit } = useSyncEngine();
  const placeCount = providerPlaceIds.length;

  function deletePlaces() {
    submitEdit({ type: 'place.delete', providerPlaceIds });
    onDeleted();
  }

  return (
    <Dialog
      title={`Delete ${placeCount === 1 ? 'this place' : formatCount(placeCount, 'place')}?`}
      message={`${placeCount === 1 ? 'It leaves' : 'They leave'} your map and your lists, along with your notes and visits.`}
      actions={[{ label: 'Delete', variant: 'destructive', onPress: deletePlaces }]}
      onCancel={onCancel}
    />
  );
}
