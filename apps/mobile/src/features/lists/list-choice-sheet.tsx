import { FormSheet } from '../../ui/form-sheet';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ListEmoji } from './list-emoji';
import { NewListRow } from './new-list-row';
import { useEditableLists } from './use-editable-lists';

interface ListChoiceSheetProps {
  title: string;
  excludedListId?: string;
  /** Turns the rows into checkboxes. */
  isListChecked?: (listId: string) => boolean;
  onChoose: (listId: string) => void;
  onClose: () => void;
}

export function ListChoiceSheet({
  title,
  excludedListId,
  isListChecked,
  onChoose,
  onClose,
}: ListChoiceSheetProps) {
  const lists = useEditableLists().filter((list) => list.id !== excludedListId);
  return (
    <FormSheet title={title} onClose={onClose}>
      <Section>
        {lists.map((list) => (
          <Row
            key={list.id}
            role={isListChecked ? 'checkbox' : 'button'}
            title={list.name}
            leading={<ListEmoji emoji={list.emoji} />}
            isChecked={isListChecked?.(list.id)}
            onPress={() => onChoose(list.id)}
          />
        ))}
        <NewListRow onCreated={onChoose} />
      </Section>
    </FormSheet>
  );
}
