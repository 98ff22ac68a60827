import type { User } from '@restaurant-list/core/user';
import type { ReactNode } from 'react';

export function AccountProvider({ children }: { user: User; children: ReactNode }) {
  return children;
}
