import type { List } from '@restaurant-list/core/list';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { ActionRow } from '../../ui/action-row';
import { IconButton } from '../../ui/icon-button';
import { Section } from '../../ui/section';
import { ListFormSheet, type ListFormValues } from './list-form-sheet';

/** Lets the owner rename or delete a list. */
export function EditListButton({ list }: { list: List }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Edit list" glyph={Pencil} onPress={() => setIsOpen(true)} />
      {isOpen && <EditListSheet list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function EditListSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { submitEdit } = useSyncEngine();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function updateList({ name, emoji }: ListFormValues) {
    // Sending only the changed fields preserves another device's edits to the rest.
    submitEdit({
      type: 'list.update',
      listId: list.id,
      ...(name !== list.name && { name }),
      ...(emoji !== list.emoji && { emoji }),
    });
  }

  function deleteList() {
    onClose();
    submitEdit({ type: 'list.delete', listId: list.id });
    router.dismissTo('/my-lists');
  }

  const deleteConfirmation = {
    title: 'Delete this list?',
    message: 'Your places stay saved. Anyone you shared it with loses the list.',
    actionLabel: 'Delete',
    onConfirm: deleteList,
    onCancel: () => setIsConfirmingDelete(false),
  };

  return (
    <ListFormSheet
      title="Edit list"
      submitLabel="Save"
      defaultValues={{ name: list.name, emoji: list.emoji }}
      confirmation={isConfirmingDelete ? deleteConfirmation : undefined}
      onSubmit={updateList}
      onClose={onClose}
    >
      <Section>
        <ActionRow
          title="Delete list"
          glyph={Trash}
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Section>
    </ListFormSheet>
  );
}
