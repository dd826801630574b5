import { sumCents } from '../../domain/money/cents';
import type {
  BankEvent,
  BankLink,
  LinkedBankAccount,
  TransferRequest,
  TransferSubmission,
} from '../../functions/src/providers/BankLink';
import type { WebhookRequest } from '../../functions/src/providers/webhook';
import { findRecord, generateRef, requireRecord } from './records';
import { bankWebhookCodec } from './webhookCodecs';
import { type SignatureFault, signWebhook } from './webhookSigning';

type AccountDetails = Pick<LinkedBankAccount, 'nickname' | 'last4'>;
type TransferStatus = 'pending' | 'cancelled' | BankEvent['type'];

interface BankState {
  /** Keyed by public token. `familyId` is null until the token is exchanged. */
  links: Record<string, AccountDetails & { accessToken: string; familyId: string | null }>;
  /** Keyed by `transferId`. */
  transfers: Record<string, TransferRequest & { providerRef: string; status: TransferStatus }>;
}

const NO_ACCOUNT_RETURN_CODE = 'R03';

/** Methods that return a `BankEvent` update the bank's records and deliver nothing. */
export class FakeBank implements BankLink {
  readonly parseWebhook = bankWebhookCodec.parseWebhook;

  constructor(
    readonly state: BankState = { links: {}, transfers: {} },
    private readonly linkPageUrl: string = 'https://bank.example/link',
  ) {}

  async createLinkSession(request: {
    familyId: string;
    returnUrl: string;
  }): Promise<{ url: string }> {
    return { url: `${this.linkPageUrl}?returnUrl=${encodeURIComponent(request.returnUrl)}` };
  }

  /** Does what the hosted page does when a user picks an account. */
  createPublicToken({ nickname, last4 }: AccountDetails): string {
    const publicToken = generateRef('public');
    const accessToken = generateRef('access');
    this.state.links[publicToken] = { nickname, last4, accessToken, familyId: null };
    return publicToken;
  }

  async exchangePublicToken(request: {
    familyId: string;
    publicToken: string;
  }): Promise<LinkedBankAccount | null> {
    const link = findRecord(this.state.links, request.publicToken);
    if (!link) return null;
    link.familyId ??= request.familyId;
    const { familyId, ...account } = link;
    if (familyId !== request.familyId) return null;
    return { ...account, providerRef: `account_${familyId}_${account.last4}` };
  }

  async createTransfer(request: TransferRequest): Promise<TransferSubmission> {
    const isAuthorized = Object.values(this.state.links).some(
      (link) => link.accessToken === request.accessToken && link.familyId === request.familyId,
    );
    if (!isAuthorized) return { status: 'failed', returnCode: NO_ACCOUNT_RETURN_CODE };

    const { providerRef } = (this.state.transfers[request.transferId] ??= {
      ...request,
      providerRef: generateRef('transfer'),
      status: 'pending',
    });
    return { status: 'pending', providerRef };
  }

  async cancelTransfer(request: { providerRef: string }): Promise<{ isCancelled: boolean }> {
    const transfer = Object.values(this.state.transfers).find(
      ({ providerRef }) => providerRef === request.providerRef,
    );
    if (transfer?.status === 'pending') transfer.status = 'cancelled';
    return { isCancelled: transfer?.status === 'cancelled' };
  }

  settleTransfer(transferId: string): BankEvent {
    return this.recordOutcome(transferId, 'settled');
  }

  failTransfer(transferId: string, returnCode: string = 'R01'): BankEvent {
    return { ...this.recordOutcome(transferId, 'failed'), returnCode };
  }

  returnTransfer(transferId: string, returnCode: string = 'R01'): BankEvent {
    return { ...this.recordOutcome(transferId, 'returned'), returnCode };
  }

  signEvents(events: BankEvent[], fault?: SignatureFault): WebhookRequest {
    return signWebhook('bank', events, fault);
  }

  /** Failed, returned and cancelled transfers count towards none of the totals. */
  getFamilyTotals(
    familyId: string,
  ): Record<`${'settled' | 'pending'}${'In' | 'Out'}Cents`, number> {
    const transfers = Object.values(this.state.transfers).filter(
      (transfer) => transfer.familyId === familyId,
    );
    const sumTransfers = (status: TransferStatus, direction: 'in' | 'out'): number =>
      sumCents(
        transfers
          .filter((transfer) => transfer.status === status && transfer.direction === direction)
          .map(({ amountCents }) => amountCents),
      );
    return {
      settledInCents: sumTransfers('settled', 'in'),
      settledOutCents: sumTransfers('settled', 'out'),
      pendingInCents: sumTransfers('pending', 'in'),
      pendingOutCents: sumTransfers('pending', 'out'),
    };
  }

  /** An outcome after a final status is a late event, and leaves the record unchanged. */
  private recordOutcome(transferId: string, type: BankEvent['type']): BankEvent {
    const transfer = requireRecord(this.state.transfers, 'transferId', transferId);
    if (transfer.status === 'pending' || transfer.status === 'settled') transfer.status = type;
    return { eventId: generateRef('event'), familyId: transfer.familyId, transferId, type };
  }
}
