import type { AccountDeletion } from '@restaurant-list/core/account-deletion';
import Info from 'lucide-react-native/icons/info';
import { create } from 'zustand';
import { Banner } from '../../ui/banner';

// Outside the component tree, because deleting the account unmounts every signed-in screen.
const useDeletion = create<AccountDeletion | null>(() => null);

export function setDeletionNotice(deletion: AccountDeletion | null): void {
  useDeletion.setState(deletion);
}

/** Confirms an account deletion on the sign-in screen. */
export function DeletionNotice() {
  const deletion = useDeletion();
  if (!deletion) return null;
  const message = deletion.hasRemainingAppleAccess
    ? 'Your account was deleted. To finish, open Settings, tap your name, then Sign in with Apple, and remove Restaurant List.'
    : 'Your account was deleted.';
  return <Banner glyph={Info} message={message} />;
}
