import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../../domain/data/collection';
import { STACK_INFO_PATH, urls } from '../support/testStack';

/** Returns the id of the first document that has all of `expectedFields`. */
export async function findDocumentId<Document extends StoredDocument>(
  familyId: string,
  collection: Collection<Document>,
  expectedFields: Partial<NoInfer<Document>>,
) {
  const path = getCollectionPath(familyId, collection);
  const response = await fetch(`${urls.app}${STACK_INFO_PATH}/documents?path=${path}`);
  const documents: Document[] = await response.json();
  const match = documents.find((document) =>
    Object.entries(expectedFields).every(([name, value]) => document[name] === value),
  );
  if (!match) throw new Error(`No document in ${path} has ${JSON.stringify(expectedFields)}`);
  return match.id;
}
