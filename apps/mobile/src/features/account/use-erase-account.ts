import { useSession } from '../../data/app-provider';
import { useUser } from '../../data/collection-hooks';
import { eraseAccountStorage } from '../../data/storage';
import { loadPendingShares, removePendingShare } from '../imports/pending-shares';

/** Returns a function that ends the session and removes the account's data from the device. */
export function useEraseAccount(): () => Promise<void> {
  const user = useUser();
  const { endSession } = useSession();
  return function eraseAccount() {
    loadPendingShares(user.id).forEach(removePendingShare);
    eraseAccountStorage(user.id);
    return endSession();
  };
}
