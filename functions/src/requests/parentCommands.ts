import { limitsCollection } from '../../../domain/cards/limits';
import { PASS_LIFETIME_HOURS } from '../../../domain/cards/pass';
import { kidsCollection } from '../../../domain/family/kid';
import { requestsCollection } from '../../../domain/requests/request';
import { describePassTerms, describeRequestSubject } from '../../../domain/requests/requestText';
import { notifyMember } from '../alerts/notify';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { grantPass } from '../cards/passes';
import { defineCommand } from '../core/command';
import { postEntry } from '../core/ledger';
import { predictKidId } from '../core/recordIds';
import { listRequestDocuments, requireOpenRequest } from './openRequests';

export const approveRequest = defineCommand('approveRequest', {
  roles: ['parent'],
  prefetch: ({ requestId }, { familyId }) => [
    [requestsCollection, requestId],
    [kidsCollection, predictKidId(requestId)],
    [limitsCollection, predictKidId(requestId)],
    ...listAlertRuleDocuments(familyId, 'balance_change'),
  ],
  async execute(transaction, { requestId }) {
    const request = await requireOpenRequest(transaction, requestId);
    const { kidId, amountCents, passTerms } = request;
    if (passTerms) await grantPass(transaction, { kidId, requestId, terms: passTerms });
    else await postEntry(transaction, { kind: 'to_kid', kidId, amountCents });

    transaction.update(requestsCollection, requestId, { status: 'approved' });
    notifyMember(transaction, kidId, {
      title: `Yes! You got ${describeRequestSubject(request)}`,
      body: passTerms
        ? `${describePassTerms(passTerms)}. Use it within ${PASS_LIFETIME_HOURS} hours.`
        : "It's ready to spend.",
      refType: 'request',
      refId: requestId,
    });
  },
});

export const denyRequest = defineCommand('denyRequest', {
  roles: ['parent'],
  prefetch: listRequestDocuments,
  async execute(transaction, { requestId, reply }) {
    const request = await requireOpenRequest(transaction, requestId);
    transaction.update(requestsCollection, requestId, { status: 'denied', reply });
    notifyMember(transaction, request.kidId, {
      title: 'Not this time',
      body: reply || `A parent said no to ${describeRequestSubject(request)}.`,
      refType: 'request',
      refId: requestId,
    });
  },
});
