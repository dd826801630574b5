import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';
import { getDayInTimeZone, getStartOfDay, type Instant } from '../../../domain/calendar/timeZones';
import type { Collection, StoredDocument } from '../../../domain/data/collection';
import type { CollectionQuery } from '../../../domain/data/query';
import { commitFamilyChange } from './commit';
import type { FamilyTransaction } from './FamilyTransaction';
import { createOutboxEntry, defineTask, outboxCollection } from './outbox';
import { paginateQuery } from './pagination';
import type { PrefetchTarget } from './prefetch';
import { getNow, type Runtime } from './runtime';

const DOCUMENTS_PER_PAGE = 200;
/** Dispatch is sequential, so each query and batch carries several pages. */
const PAGES_PER_BATCH = 10;

type ScheduledDocument<DueField extends string> = StoredDocument & Record<DueField, Instant | null>;

/**
 * Scheduled work on each document of `collection`, in any family, whose `dueField` has passed.
 * `process` must move `dueField` forward or set it to null, which is what makes a rerun a no-op.
 */
export interface Job<
  DueField extends string = string,
  Document extends ScheduledDocument<DueField> = ScheduledDocument<DueField>,
> {
  name: string;
  collection: Collection<Document>;
  dueField: DueField;
  /** What else to read with the family and the due document. */
  prefetch?(documentId: string, familyId: string): PrefetchTarget[];
  process(transaction: FamilyTransaction, document: Document): Promise<void>;
}

export function defineJob<DueField extends string, Document extends ScheduledDocument<DueField>>(
  job: Job<DueField, Document>,
): Job {
  // Erases the document type, so that jobs on different collections fit in one list.
  return job as unknown as Job;
}

export function listJobs({ features }: Pick<Runtime, 'features'>): Job[] {
  return features.flatMap((feature) => feature.jobs ?? []);
}

async function processFamily(
  runtime: Runtime,
  job: Job,
  familyId: string,
  documentIds: string[],
): Promise<void> {
  const prefetch = documentIds.flatMap((id) => [
    [job.collection, id] as const,
    ...(job.prefetch?.(id, familyId) ?? []),
  ]);
  try {
    await commitFamilyChange(
      runtime,
      { familyId, refId: job.name, prefetch },
      async (transaction) => {
        for (const id of documentIds) {
          const document = await transaction.get(job.collection, id);
          const dueAt = document?.[job.dueField];
          if (document && dueAt && dueAt <= transaction.now)
            await job.process(transaction, document);
        }
      },
    );
  } catch (error) {
    // The documents stay due, so the next run retries them, and other families are unaffected.
    logger.error('Job failed for a family', error, { jobName: job.name, familyId });
  }
}

export const processJobPageTask = defineTask({
  name: 'processJobPage',
  payloadSchema: z.object({
    jobName: z.string(),
    documentIdsByFamilyId: z.record(z.string(), z.array(z.string())),
  }),
  async run(runtime, { jobName, documentIdsByFamilyId }) {
    const job = listJobs(runtime).find(({ name }) => name === jobName);
    if (!job) throw new Error(`No job is registered with name "${jobName}"`);
    await pMap(
      Object.entries(documentIdsByFamilyId),
      ([familyId, documentIds]) => processFamily(runtime, job, familyId, documentIds),
      { concurrency: 32 },
    );
  },
});

function groupIdsByFamilyId(documents: readonly DocumentSnapshot[]): Record<string, string[]> {
  const documentIdsByFamilyId: Record<string, string[]> = {};
  for (const { id, ref } of documents) {
    const familyId = ref.parent.parent?.id;
    if (familyId) (documentIdsByFamilyId[familyId] ??= []).push(id);
  }
  return documentIdsByFamilyId;
}

/**
 * Finds the due documents and enqueues them by page, so the outbox trigger spreads the work.
 * Returns the ids of the outbox entries.
 */
export async function dispatchJob(runtime: Runtime, job: Job): Promise<string[]> {
  const now = getNow(runtime);
  const dueDocumentsQuery = runtime.firestore
    .collectionGroup(job.collection.name)
    .where(job.dueField, '<=', now)
    .orderBy(job.dueField)
    .select(job.dueField);

  const entryIds: string[] = [];
  for await (const documents of paginateQuery(
    dueDocumentsQuery,
    PAGES_PER_BATCH * DOCUMENTS_PER_PAGE,
  )) {
    const batch = runtime.firestore.batch();
    for (let offset = 0; offset < documents.length; offset += DOCUMENTS_PER_PAGE) {
      const page = documents.slice(offset, offset + DOCUMENTS_PER_PAGE);
      const payload = { jobName: job.name, documentIdsByFamilyId: groupIdsByFamilyId(page) };
      const entry = createOutboxEntry(processJobPageTask, payload, now);
      batch.create(runtime.firestore.collection(outboxCollection.name).doc(entry.id), entry);
      entryIds.push(entry.id);
    }
    await batch.commit();
  }
  return entryIds;
}

export function buildScheduledDocumentsQuery({
  collection,
  dueField,
}: Job): CollectionQuery<ScheduledDocument<string>> {
  return { collection, where: [[dueField, '>=', '']] };
}

/** After a time zone change, moves work that is due at a local midnight to that day's new midnight. */
export async function rescheduleJob(transaction: FamilyTransaction, job: Job): Promise<void> {
  const { collection, dueField } = job;
  const previousTimeZone = transaction.initialFamily.timeZone;
  const documents = await transaction.query(buildScheduledDocumentsQuery(job));

  for (const document of documents) {
    const dueAt = document[dueField];
    if (!dueAt) continue;
    const dueDay = getDayInTimeZone(dueAt, previousTimeZone);
    if (dueAt === getStartOfDay(dueDay, previousTimeZone)) {
      transaction.update(collection, document.id, {
        [dueField]: transaction.getStartOfDay(dueDay),
      });
    }
  }
}
