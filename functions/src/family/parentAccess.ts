import { devicesCollection } from '../../../domain/auth/device';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { getFirstName, hasFamilyAccess, parentsCollection } from '../../../domain/family/parent';
import { buildMemberDevicesQuery } from '../auth/devices';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Copies who has access from the parent documents to the family, its kids and the parents' devices. */
export async function syncParentAccess(transaction: FamilyTransaction): Promise<void> {
  const parents = await transaction.query({ collection: parentsCollection });
  const admittedParents = parents.filter(hasFamilyAccess);
  const parentIds = admittedParents.map((parent) => parent.id);
  const parentNamesById = Object.fromEntries(
    admittedParents.map((parent) => [parent.id, getFirstName(parent)]),
  );

  transaction.updateFamily({ parentIds, parentNamesById });
  for (const kid of await transaction.query(activeKidsQuery)) {
    transaction.update(kidsCollection, kid.id, { parentNamesById });
  }
  for (const parent of parents) {
    for (const device of await transaction.query(buildMemberDevicesQuery(parent.id))) {
      transaction.update(devicesCollection, device.id, {
        hasFamilyAccess: hasFamilyAccess(parent),
      });
    }
  }
}
