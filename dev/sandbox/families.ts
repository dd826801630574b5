import { transfersCollection } from '../../domain/bank/transfer';
import { cardsCollection } from '../../domain/cards/card';
import { familySchema } from '../../domain/family/family';
import { activeKidsQuery } from '../../domain/family/kid';
import { parentsCollection } from '../../domain/family/parent';
import { readFamily } from '../../functions/src/core/commit';
import type { FamilyDetail, GetResults } from './api';
import type { Sandbox } from './createSandbox';

/** Active families before closed ones, each newest first. */
export async function listFamilies({ runtime, state }: Sandbox): Promise<GetResults['/families']> {
  const [families, parents] = await Promise.all([
    runtime.firestore.collection('families').orderBy('createdAt', 'desc').get(),
    runtime.firestore.collectionGroup(parentsCollection.name).select('email').get(),
  ]);
  const emailsByParentId = new Map(parents.docs.map((parent) => [parent.id, parent.get('email')]));
  return families.docs
    .map((snapshot) => familySchema.parse(snapshot.data()))
    .sort((first, second) => Number(first.status === 'closed') - Number(second.status === 'closed'))
    .map(({ id, name, ownerParentId }) => {
      const email = emailsByParentId.get(ownerParentId) ?? null;
      return { id, name, email, isDemo: id === state.demoFamilyId };
    });
}

export async function getFamilyDetail(
  { runtime, state }: Sandbox,
  familyId: string,
): Promise<FamilyDetail> {
  const reader = await readFamily(runtime, familyId);
  const [parents, kids, storedCards, transfers] = await Promise.all([
    reader.query({ collection: parentsCollection }),
    reader.query(activeKidsQuery),
    reader.query({ collection: cardsCollection }),
    reader.query({ collection: transfersCollection, orderBy: ['createdAt', 'desc'] }),
  ]);
  // The product hides `last4` until activation, so the sandbox reads it from the issuer.
  const issuerCards = Object.values(state.cardIssuer.cards);
  const cards = storedCards.map((card) => ({
    ...card,
    last4: issuerCards.find(({ cardId }) => cardId === card.id)?.last4 ?? null,
  }));
  const purchases = Object.values(state.cardIssuer.purchases)
    .filter(({ fields }) => fields.familyId === familyId)
    .reverse();
  const eventRecords = state.eventRecords
    .filter(({ event }) => event.familyId === familyId)
    .reverse();
  return { family: reader.family, parents, kids, cards, transfers, purchases, eventRecords };
}
