import type { z } from 'zod';

export interface StoredDocument {
  id: string;
}

/** A Firestore collection's name, with the schema that its documents are parsed by on read. */
export interface Collection<Document extends StoredDocument> {
  name: string;
  schema: z.ZodType<Document>;
}

export function defineCollection<Document extends StoredDocument>(
  name: string,
  schema: z.ZodType<Document>,
): Collection<Document> {
  return { name, schema };
}

export function getFamilyPath(familyId: string): string {
  return `families/${familyId}`;
}

export function getCollectionPath(familyId: string, collection: { name: string }): string {
  return `${getFamilyPath(familyId)}/${collection.name}`;
}
