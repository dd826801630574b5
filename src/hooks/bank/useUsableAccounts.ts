import { z } from 'zod';
import { listUsableAccounts } from '../../../domain/bank/accountSelection';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { mapQuery, type QueryResult } from '../queryResult';
import { useActiveBankAccounts } from './useBankAccounts';

interface UsableAccounts {
  accountsQuery: QueryResult<BankAccount[]>;
  /** Parses an untouched account field to the first account, which may load after the form mounts. */
  bankAccountIdSchema: z.ZodDefault<z.ZodString>;
}

export function useUsableAccounts(): UsableAccounts {
  const accountsQuery = mapQuery(useActiveBankAccounts(), listUsableAccounts);
  const defaultAccountId = accountsQuery.data?.[0]?.id ?? '';
  return { accountsQuery, bankAccountIdSchema: z.string().default(defaultAccountId) };
}
