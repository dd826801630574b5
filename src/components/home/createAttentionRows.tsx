import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { AttentionItems } from '../../hooks/home/useAttentionItems';
import { WaitingPaydayRow } from '../allowance/WaitingPaydayRow';
import { FailedLoadRow } from '../bank/FailedLoadRow';
import { DeclineRow } from '../cards/DeclineRow';
import { SubmittedChoreRow } from '../chores/SubmittedChoreRow';
import { OpenRequestRow } from '../requests/OpenRequestRow';
import { ReachedGiftRow } from '../savings/ReachedGiftRow';

/** Omits a removed kid's records. */
function joinKids<Item extends { kidId: string }>(items: Item[], kids: Kid[]): [Item, Kid][] {
  return items.flatMap((item) => {
    const kid = kids.find(({ id }) => id === item.kidId);
    return kid ? [[item, kid]] : [];
  });
}

export function createAttentionRows(items: AttentionItems, kids: Kid[]): ReactElement[] {
  return [
    ...joinKids(items.requests.visibleDocuments, kids).map(([request, kid]) => (
      <OpenRequestRow key={request.id} request={request} kid={kid} />
    )),
    ...joinKids(items.declines.visibleDocuments, kids).map(([purchase, kid]) => (
      <DeclineRow key={purchase.id} purchase={purchase} kid={kid} />
    )),
    ...joinKids(items.paydays.visibleDocuments, kids).map(([payday, kid]) => (
      <WaitingPaydayRow key={payday.id} payday={payday} kid={kid} />
    )),
    ...items.failedLoads.visibleDocuments.map((load) => (
      <FailedLoadRow key={load.id} load={load} />
    )),
    ...joinKids(items.gifts.visibleDocuments, kids).map(([goal, kid]) => (
      <ReachedGiftRow key={goal.id} goal={goal} kid={kid} />
    )),
    // Last, so that "Approve all" directly follows them.
    ...joinKids(items.chores.visibleDocuments, kids).map(([chore, kid]) => (
      <SubmittedChoreRow key={chore.id} chore={chore} kid={kid} />
    )),
  ];
}
