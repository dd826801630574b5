import { alertRulesCollection } from '../../../domain/alerts/alertRule';
import { notificationsCollection } from '../../../domain/alerts/notification';
import { preferencesCollection } from '../../../domain/alerts/preferences';
import { allowancesCollection } from '../../../domain/allowance/allowance';
import { paydaysCollection } from '../../../domain/allowance/payday';
import { devicesCollection } from '../../../domain/auth/device';
import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { transfersCollection } from '../../../domain/bank/transfer';
import { cardsCollection } from '../../../domain/cards/card';
import { limitsCollection } from '../../../domain/cards/limits';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { choresCollection } from '../../../domain/chores/chore';
import { choreSeriesCollection } from '../../../domain/chores/series';
import type { Collection, StoredDocument } from '../../../domain/data/collection';
import { kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { invitationsCollection } from '../../../domain/household/invitation';
import { sharedDevicesCollection } from '../../../domain/household/sharedDevice';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { lessonProgressCollection } from '../../../domain/lessons/progress';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import { recapsCollection } from '../../../domain/recap/recap';
import { recapSubscriptionsCollection } from '../../../domain/recap/subscription';
import { merchantHistoriesCollection } from '../../../domain/repeatingCharges/merchantHistory';
import { requestsCollection } from '../../../domain/requests/request';
import { budgetsCollection } from '../../../domain/vault/budget';
import { goalsCollection } from '../../../domain/vault/goal';
import { defineCommandWithResponder } from '../core/command';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';

/** An allowlist, so a server-only collection of hashes or tokens can never be exported. */
const EXPORTED_COLLECTIONS: readonly Collection<StoredDocument>[] = [
  parentsCollection,
  kidsCollection,
  invitationsCollection,
  devicesCollection,
  sharedDevicesCollection,
  bankAccountsCollection,
  transfersCollection,
  cardsCollection,
  limitsCollection,
  purchasesCollection,
  merchantHistoriesCollection,
  requestsCollection,
  choreSeriesCollection,
  choresCollection,
  milestoneProgressCollection,
  allowancesCollection,
  paydaysCollection,
  goalsCollection,
  budgetsCollection,
  ledgerCollection,
  lessonProgressCollection,
  recapsCollection,
  recapSubscriptionsCollection,
  alertRulesCollection,
  preferencesCollection,
  notificationsCollection,
];

const PROVIDER_REFERENCE_FIELDS = ['providerRef', 'issuerCardRef', 'issuerCardholderRef'];

/** An export reads the family's whole history. */
const EXPORTS_PER_FAMILY: RateLimit = {
  name: 'exportsPerFamily',
  maxAttemptCount: 10,
  windowMinutes: 60,
  message: 'Too many exports were requested. Try again in an hour',
};

function omitProviderReference(fieldName: string, value: unknown): unknown {
  return PROVIDER_REFERENCE_FIELDS.includes(fieldName) ? undefined : value;
}

export const exportFamilyData = defineCommandWithResponder('exportFamilyData', {
  roles: ['parent'],
  isReadOnly: true,
  async respond({ runtime, reader }) {
    await consumeRateLimit(runtime, EXPORTS_PER_FAMILY, reader.familyId);
    const collectionEntries = await Promise.all(
      EXPORTED_COLLECTIONS.map(async (collection) => [
        collection.name,
        await reader.query({ collection }),
      ]),
    );
    const familyData = {
      exportedAt: reader.now,
      family: reader.family,
      ...Object.fromEntries(collectionEntries),
    };
    return {
      fileName: `pennyburrow-data-${reader.today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(familyData, omitProviderReference, 2),
    };
  },
});
