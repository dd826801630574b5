import type { ReactElement } from 'react';
import { FamilySummaryCard } from '../../components/household/FamilySummaryCard';
import { ParentRow } from '../../components/household/ParentRow';
import { ReceivedInvitationList } from '../../components/household/ReceivedInvitationList';
import { SentInvitationRow } from '../../components/household/SentInvitationRow';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { KidAccountsSection } from '../../components/settings/KidAccountsSection';
import { useFamilyMembers } from '../../hooks/household/useFamilyMembers';
import { useCommandQuery } from '../../hooks/useCommandQuery';

export function FamilyMembersScreen(): ReactElement {
  const membersQuery = useFamilyMembers();
  const receivedQuery = useCommandQuery('listInvitations', {});

  return (
    <Screen title="Family members">
      {receivedQuery.data && (
        <ReceivedInvitationList {...receivedQuery.data} onStale={receivedQuery.retry} />
      )}
      <QueryView query={membersQuery}>
        {({ family, parents, sentInvitation, canInvite }) => (
          <>
            <FamilySummaryCard family={family} canInvite={canInvite} />
            <Section title="Parents">
              <Panel>
                {parents.map((parent) => (
                  <ParentRow key={parent.id} parent={parent} />
                ))}
                {sentInvitation && <SentInvitationRow invitation={sentInvitation} />}
              </Panel>
            </Section>
            <KidAccountsSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
