import type { Collection, StoredDocument } from './collection';

type FieldName<Document> = keyof Document & string;

export type QueryFilter<Document> = {
  [Field in FieldName<Document>]:
    | readonly [field: Field, operator: '==' | '<=' | '>=', value: Document[Field]]
    | readonly [field: Field, operator: 'in', values: readonly Document[Field][]];
}[FieldName<Document>];

/** A query on one family's collection, as data, so the app and the server can share it. */
export interface CollectionQuery<Document extends StoredDocument> {
  collection: Collection<Document>;
  where?: readonly QueryFilter<NoInfer<Document>>[];
  orderBy?: readonly [field: FieldName<NoInfer<Document>>, direction: 'asc' | 'desc'];
  limit?: number;
}
