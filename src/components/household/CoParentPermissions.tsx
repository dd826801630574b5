import type { ReactElement } from 'react';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

/** What a second parent can do, in words that suit both the owner and the invitee. */
export function CoParentPermissions(): ReactElement {
  return (
    <Panel>
      <ListRow
        icon="group"
        tone="success"
        title="Both parents"
        subtitle="Load and send money, and manage kids, chores and cards. Each sees all records and the other's profile."
      />
      <ListRow
        icon="key"
        title="Only the account owner"
        subtitle="Links bank accounts, sends money to the bank, invites and closes the account."
      />
    </Panel>
  );
}
