import {
  activeBankAccountsQuery,
  type BankAccount,
  bankAccountsCollection,
} from '../../../domain/bank/bankAccount';
import type { QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocument } from '../useDocument';

export function useActiveBankAccounts(): QueryResult<BankAccount[]> {
  return useCollection(activeBankAccountsQuery);
}

/** Also finds a removed account. */
export function useBankAccount(bankAccountId: string): QueryResult<BankAccount | null> {
  return useDocument(bankAccountsCollection, bankAccountId);
}
