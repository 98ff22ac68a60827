import Plus from 'lucide-react-native/icons/plus';
import { Row } from '../../ui/row';
import { ListGlyph } from './list-emoji';
import { NewListSheet, useNewListSheet } from './new-list-sheet';

/** The last row of a choice of lists. */
export function NewListRow({ onCreated }: { onCreated?: (listId: string) => void }) {
  const { isOpen, openSheet, closeSheet } = useNewListSheet();
  return (
    <>
      <Row
        title="New list"
        titleColor="tint"
        leading={<ListGlyph glyph={Plus} />}
        onPress={openSheet}
      />
      {isOpen && <NewListSheet onCreated={onCreated} onClose={closeSheet} />}
    </>
  );
}
