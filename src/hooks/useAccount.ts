import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/session/Account';
import type { AccountState } from '../services/store/AccountStore';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount() needs an AccountContext provider');
  return account;
}

export const useAccountState = <Value>(select: (state: AccountState) => Value): Value =>
  useStore(useAccount().store.state, select);
