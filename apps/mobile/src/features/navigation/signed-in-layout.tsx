import { Redirect } from 'expo-router';
import { useState } from 'react';
import { AccountProvider } from '../../data/account-provider';
import { useSession } from '../../data/app-provider';
import { TransactionListener } from '../premium/transaction-listener';
import { LiveUpdateListener } from '../sharing/live-update-listener';
import { SyncNotices } from '../sync/sync-notices';
import { ScreenStack } from './screen-stack';
import { useRequestedPath } from './use-requested-path';

export function SignedInLayout() {
  const { user } = useSession();
  const requestedPath = useRequestedPath();
  // A link that was opened while signed out resumes after sign-in. After a sign-out, Home does.
  const [wasOpenedSignedOut] = useState(user === undefined);

  if (!user) {
    const params = wasOpenedSignedOut && requestedPath !== '/' ? { returnPath: requestedPath } : {};
    return <Redirect href={{ pathname: '/sign-in', params }} />;
  }
  return (
    <AccountProvider key={user.id} user={user}>
      <ScreenStack />
      <SyncNotices />
      <LiveUpdateListener />
      <TransactionListener />
    </AccountProvider>
  );
}
