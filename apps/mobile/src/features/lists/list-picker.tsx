import Bookmark from 'lucide-react-native/icons/bookmark';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ListEmoji, ListGlyph } from './list-emoji';
import { NewListRow } from './new-list-row';
import { useEditableLists } from './use-editable-lists';

interface ListPickerProps {
  /** Null means no list. */
  listId: string | null;
  onChange: (listId: string | null) => void;
}

/** Choosing a list is optional, so the list cap never blocks a save. */
export function ListPicker({ listId, onChange }: ListPickerProps) {
  const lists = useEditableLists();
  return (
    <Section title="List">
      <Row
        role="radio"
        title="No list"
        leading={<ListGlyph glyph={Bookmark} />}
        isChecked={listId === null}
        onPress={() => onChange(null)}
      />
      {lists.map((list) => (
        <Row
          key={list.id}
          role="radio"
          title={list.name}
          leading={<ListEmoji emoji={list.emoji} />}
          isChecked={list.id === listId}
          onPress={() => onChange(list.id)}
        />
      ))}
      <NewListRow onCreated={onChange} />
    </Section>
  );
}
