import type { Firestore } from 'firebase-admin/firestore';
import type { Session } from '../../../domain/auth/session';
import { addDays, type Day } from '../../../domain/calendar/days';
import { getDayInTimeZone, getStartOfDay, type Instant } from '../../../domain/calendar/timeZones';
import type { Collection, StoredDocument } from '../../../domain/data/collection';
import type { Family } from '../../../domain/family/family';
import { type RollupIncrement, rollupsCollection } from '../../../domain/ledger/rollup';
import { createNotFoundError } from './errors';
import { createOutboxEntry, outboxCollection, type OutboxEntry, type Task } from './outbox';
import { RollupBuffer } from './RollupBuffer';
import { groupEntries } from './taskGroups';
import { UnitOfWork, type Write } from './UnitOfWork';

export interface TransactionOrigin {
  /** The command's refId, the provider's event id or the job's name. Copied to ledger entries. */
  refId: string;
  /** The caller of a command. Jobs and provider events have none. */
  session?: Session;
}

/** One attempt at an atomic change to a family. It has no access to providers, by design. */
export class FamilyTransaction extends UnitOfWork {
  readonly outboxEntries: OutboxEntry[] = [];
  private readonly rollupBuffer = new RollupBuffer();
  private readonly externalWrites: Write[] = [];
  private stagedFamily: Family;
  private cachedToday?: Day;

  constructor(
    firestore: Firestore,
    readonly initialFamily: Family,
    readonly origin: TransactionOrigin,
    readonly now: Instant,
  ) {
    super(firestore, initialFamily.id);
    this.stagedFamily = initialFamily;
  }

  get family(): Family {
    return this.stagedFamily;
  }

  get today(): Day {
    this.cachedToday ??= getDayInTimeZone(this.now, this.family.timeZone);
    return this.cachedToday;
  }

  getStartOfDay(day: Day): Instant {
    return getStartOfDay(day, this.family.timeZone);
  }

  /** Exclusive: the first instant of the next day. */
  getEndOfDay(day: Day): Instant {
    return this.getStartOfDay(addDays(day, 1));
  }

  /** Like `get`, but throws not-found for a missing document, or when a kid asks for a sibling's. */
  async require<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document> {
    const document = await this.get(collection, id);
    if (!document) throw createNotFoundError();

    const { session } = this.origin;
    if (session?.role === 'kid' && 'kidId' in document && document.kidId !== session.kidId) {
      throw createNotFoundError();
    }
    return document;
  }

  updateFamily(changes: Partial<Family>): void {
    this.stagedFamily = { ...this.stagedFamily, ...changes };
    if (changes.timeZone) this.cachedToday = undefined;
  }

  incrementRollup(increment: RollupIncrement): void {
    this.rollupBuffer.add(increment);
  }

  /** Records a side effect in the outbox. It runs, at least once, only if this commit succeeds. */
  enqueue<Payload>(task: Task<Payload>, payload: NoInfer<Payload>): void {
    this.outboxEntries.push(createOutboxEntry(task, payload, this.now));
  }

  /** Adds a write outside this family to the batch. Only its own precondition guards that document. */
  stageExternalWrite(write: Write): void {
    this.externalWrites.push(write);
  }

  /** Lists every write but the family document's own. */
  override listWrites(): Write[] {
    const writes = [...super.listWrites(), ...this.externalWrites];
    for (const merge of this.rollupBuffer.listMerges()) {
      const reference = this.firestore.doc(this.getPath(rollupsCollection, merge.id));
      writes.push((batch) => batch.set(reference, merge, { merge: true }));
    }
    for (const entry of groupEntries(this.outboxEntries, this.now)) {
      const reference = this.firestore.collection(outboxCollection.name).doc(entry.id);
      writes.push((batch) => batch.create(reference, entry));
    }
    return writes;
  }
}
