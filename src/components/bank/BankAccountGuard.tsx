import type { ReactElement, ReactNode } from 'react';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import type { QueryResult } from '../../hooks/queryResult';
import { Placeholder } from '../Placeholder';
import { QueryView } from '../QueryView';
import { LinkBankButton } from './LinkBankButton';

interface BankAccountGuardProps {
  query: QueryResult<BankAccount[]>;
  children: (accounts: BankAccount[]) => ReactNode;
}

/** Renders `children` once `query` has an account, and until then offers to link one. */
export function BankAccountGuard({ query, children }: BankAccountGuardProps): ReactElement {
  return (
    <QueryView query={query}>
      {(accounts) =>
        accounts.length > 0 ? (
          children(accounts)
        ) : (
          <Placeholder
            icon="account-balance"
            title="Link your checking account"
            message="That's how money gets in and out. You sign in on your bank's own page, so we never see your password."
          >
            <LinkBankButton label="Link a bank account" icon="add" />
          </Placeholder>
        )
      }
    </QueryView>
  );
}
