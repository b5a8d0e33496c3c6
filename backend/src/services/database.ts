import { createHash } from 'node:crypto';
import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

export function collection<Data = DocumentData>(path: string) {
  return getFirestore().collection(path) as CollectionReference<Data>;
}

export function transact<Result>(
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(work);
}

/** A document id for a text that is private, or may hold a slash. */
export function hashedId(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** A backup or file outgrows a document, so its content lies in numbered parts. */
export function partsOf<Part>(whole: DocumentReference) {
  return collection<Part>(`${whole.path}/parts`);
}

/**
 * The parts are too large to delete in a transaction, which only marks their
 * backup or file as dropped. The mark goes last, so a cut-off sweep is finished by the next.
 */
export async function sweepDropped(wholes: CollectionReference): Promise<void> {
  const dropped = await wholes.where('state', '==', 'dropped').get();
  for (const { ref } of dropped.docs) {
    await getFirestore().recursiveDelete(partsOf(ref));
    await ref.delete();
  }
}
