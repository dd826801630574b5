import { SIGNATURE_FAULTS } from '../../../dev/fakes/webhookSigning';
import { handleBankWebhook } from '../../../functions/src/bank/bankWebhook';
import { handleAuthorizationRequest } from '../../../functions/src/cards/authorization';
import { handleIssuerWebhook } from '../../../functions/src/cards/issuerWebhook';
import { setUpFamily } from '../support/setup';

test.each(SIGNATURE_FAULTS)(
  'a request with a %s changes nothing at any endpoint',
  async (fault) => {
    const { backend, family, kid, purchases } = await setUpFamily({ spendCents: 2000 });
    const { runtime, bank, issuer } = backend;
    const settlement = bank.settleTransfer(await family.createLoad(5000));
    const { purchaseId } = await family.authorizePurchase(kid, 500);
    const authorization = purchases.requestAuthorization(purchaseId, 100);
    const refund = purchases.refundPurchase(purchaseId, 500);
    const { version } = await family.getFamilyDocument();

    const results = await Promise.allSettled([
      handleBankWebhook(runtime, bank.signEvents([settlement], fault)),
      handleAuthorizationRequest(runtime, issuer.signAuthorization(authorization, fault)),
      handleIssuerWebhook(runtime, issuer.signEvents([refund], fault)),
    ]);

    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(3).fill('unauthenticated'));
    expect(await family.getFamilyDocument()).toMatchObject({ version });
  },
);
