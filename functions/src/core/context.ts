import type { App } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type CollectionReference, type Firestore, getFirestore } from "firebase-admin/firestore";

import type { CollectionName, Documents } from "../../../domain/collections";
import type { User } from "../../../domain/models/user";
import type { BlobStore } from "../adapters/BlobStore";
import type { Clock } from "../adapters/Clock";
import type { LanguageModel } from "../adapters/LanguageModel";
import type { MailSender } from "../adapters/MailSender";
import type { Payments } from "../adapters/Payments";
import type { ReceiptVerifier } from "../adapters/ReceiptVerifier";

/** What an entry point hands to the server. */
export interface ServerDependencies {
  clock: Clock;
  mailSender: MailSender;
  languageModel: LanguageModel;
  blobStore: BlobStore;
  /** Null until the operator connects a payment vendor. */
  payments: Payments | null;
  /** Null until the operator connects a billing vendor. */
  receiptVerifier: ReceiptVerifier | null;
  /** The HMAC key for contacts, sign-in codes and rate-limit keys. */
  hashSecret: string;
  /** An email-to-SMS address with a `{phone}` placeholder. Null disables phone sign-in. */
  smsAddressTemplate: string | null;
}

export interface DatabaseContext {
  auth: Auth;
  firestore: Firestore;
  getCollection: <Name extends CollectionName>(name: Name) => CollectionReference<Documents[Name], Documents[Name]>;
}

export interface ServerContext extends DatabaseContext, ServerDependencies {}

/** The context of an action whose caller has passed the router's checks. */
export interface ActionContext extends ServerContext {
  userId: string;
  /** The caller's user document, as the router read it before the handler's transaction. */
  user: User;
}

export function createDatabaseContext(app: App): DatabaseContext {
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    getCollection: ((name) => firestore.collection(name)) as DatabaseContext["getCollection"],
  };
}

export function createServerContext(app: App, dependencies: ServerDependencies): ServerContext {
  return { ...createDatabaseContext(app), ...dependencies };
}
