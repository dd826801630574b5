import { paydaysCollection } from '../../../domain/allowance/payday';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { choresCollection } from '../../../domain/chores/chore';
import { transfersCollection } from '../../../domain/bank/transfer';
import { cardsCollection } from '../../../domain/cards/card';
import { kidsCollection } from '../../../domain/family/kid';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { recapsCollection } from '../../../domain/recap/recap';
import { requestsCollection } from '../../../domain/requests/request';
import { goalsCollection } from '../../../domain/vault/goal';
import { postJson, sandbox, urls } from '../support';
import { STACK_INFO_PATH } from '../support/testStack';
import { findDocumentId } from './findDocumentId';

/** Seeds the demo family once per stack. Most `parameters` are ids of the records of Leo, aged 10. */
export async function seedDemoFamily() {
  const { familyId } = await postJson(`${urls.app}${STACK_INFO_PATH}/demo-family`, {});
  const { family } = await sandbox.get('/family', { familyId });
  const kidId = await findDocumentId(familyId, kidsCollection, { firstName: 'Leo' });
  const parameters = {
    kidId,
    teenId: await findDocumentId(familyId, kidsCollection, { firstName: 'Ava' }),
    cardId: await findDocumentId(familyId, cardsCollection, { kidId, type: 'physical' }),
    choreId: await findDocumentId(familyId, choresCollection, { kidId, status: 'rejected' }),
    submittedChoreId: await findDocumentId(familyId, choresCollection, { status: 'submitted' }),
    entryId: await findDocumentId(familyId, ledgerCollection, { kidId, to: 'vault' }),
    goalId: await findDocumentId(familyId, goalsCollection, { kidId, name: 'Skateboard' }),
    lessonId: 'interest',
    paydayId: await findDocumentId(familyId, paydaysCollection, { kidId, kind: 'allowance' }),
    purchaseId: await findDocumentId(familyId, purchasesCollection, { kidId, status: 'cleared' }),
    declinedPurchaseId: await findDocumentId(familyId, purchasesCollection, {
      kidId,
      status: 'declined',
    }),
    recapId: await findDocumentId(familyId, recapsCollection, {}),
    requestId: await findDocumentId(familyId, requestsCollection, { kidId }),
    transferId: await findDocumentId(familyId, transfersCollection, { status: 'pending' }),
  };
  return {
    parent: { familyId, memberId: family.ownerParentId },
    kid: { familyId, memberId: kidId },
    parameters,
  };
}
