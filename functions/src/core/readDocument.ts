import DataLoader from "dataloader";
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

type Reader = Firestore | Transaction;

const loadersByReader = new WeakMap<Reader, DataLoader<DocumentReference, DocumentSnapshot>>();

/** Reads a document, without caching. Reads that start together, as in one `Promise.all`, share one round trip. */
export function readDocument<Data extends DocumentData>(
  reader: Reader,
  ref: DocumentReference<Data, Data>,
): Promise<DocumentSnapshot<Data, Data>> {
  const loader = loadersByReader.get(reader) ?? new DataLoader((refs) => reader.getAll(...refs), { cache: false });
  loadersByReader.set(reader, loader);
  return loader.load(ref) as Promise<DocumentSnapshot<Data, Data>>;
}
