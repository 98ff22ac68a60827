import { router } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { DisplayNameForm } from './display-name-form';
import { useSharingRequest } from './use-sharing-request';

interface AcceptLinkButtonProps {
  label: string;
  /** The API path that follows or joins the list. */
  path: string;
  listId: string;
}

/** Asks for a display name if the user has none, posts to `path`, and opens the list. */
export function AcceptLinkButton({ label, path, listId }: AcceptLinkButtonProps) {
  const { displayName } = useUser();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const request = useSharingRequest();

  function acceptLink() {
    setIsPromptOpen(false);
    request.mutate(
      { method: 'POST', path },
      { onSuccess: () => router.replace(`/list/${listId}`) },
    );
  }

  return (
    <>
      <Button
        label={label}
        isLoading={request.isPending}
        onPress={displayName ? acceptLink : () => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <Sheet title="What's your name?" onClose={() => setIsPromptOpen(false)}>
          <DisplayNameForm submitLabel="Continue" onSaved={acceptLink} />
        </Sheet>
      )}
    </>
  );
}
