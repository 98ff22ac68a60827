import { DEFAULT_LIST_EMOJI } from '@restaurant-list/core/list';
import { canCreateCollaborativeList, canCreateList } from '@restaurant-list/core/plan';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useLists, usePlan } from '../../data/collection-hooks';
import { joinDetails } from '../../ui/format';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { ListFormSheet, type ListFormValues } from './list-form-sheet';

/** Holds whether NewListSheet is open. At the list cap, `openSheet` opens the Paywall instead. */
export function useNewListSheet() {
  const plan = usePlan();
  const ownedListCount = useLists().filter((list) => list.role === 'owner').length;
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    openSheet: () =>
      canCreateList(plan, ownedListCount) ? setIsOpen(true) : router.push('/paywall'),
    closeSheet: () => setIsOpen(false),
  };
}

interface NewListSheetProps {
  /** Shows a free user the collaborative switch, which opens the Paywall. */
  isUpgradeOffered?: boolean;
  onCreated?: (listId: string) => void;
  onClose: () => void;
}

export function NewListSheet({ isUpgradeOffered, onCreated, onClose }: NewListSheetProps) {
  const { submitEdit } = useSyncEngine();
  const canCollaborate = canCreateCollaborativeList(usePlan());
  const [isCollaborative, setIsCollaborative] = useState(false);

  function createList(values: ListFormValues) {
    const listId = randomUUID();
    submitEdit({ type: 'list.create', listId, ...values, isCollaborative });
    onCreated?.(listId);
  }

  return (
    <ListFormSheet
      title="New list"
      submitLabel="Create list"
      defaultValues={{ name: '', emoji: DEFAULT_LIST_EMOJI }}
      onSubmit={createList}
      onClose={onClose}
    >
      {(canCollaborate || isUpgradeOffered) && (
        <Section>
          <SwitchRow
            title="Collaborative"
            subtitle={joinDetails(!canCollaborate && 'Premium', 'Invite friends to add places')}
            isOn={isCollaborative}
            onChange={(isOn) =>
              isOn && !canCollaborate ? router.push('/paywall') : setIsCollaborative(isOn)
            }
          />
        </Section>
      )}
    </ListFormSheet>
  );
}
