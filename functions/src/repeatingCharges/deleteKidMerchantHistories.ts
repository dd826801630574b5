import { merchantHistoriesCollection } from '../../../domain/repeatingCharges/merchantHistory';
import type { FamilyTransaction } from '../core/FamilyTransaction';

export async function deleteKidMerchantHistories(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  const histories = await transaction.query({
    collection: merchantHistoriesCollection,
    where: [['kidId', '==', kidId]],
  });
  for (const { id } of histories) transaction.delete(merchantHistoriesCollection, id);
}
