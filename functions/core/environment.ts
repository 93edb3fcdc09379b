import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Timestamp} from '../../domain/core/dates';
import type {Language} from '../../domain/core/languages';
import type {Registry} from '../registry/createRegistry';

/** Billable Firestore operations. */
export interface Usage {
  readCount: number;
  writeCount: number;
}

/** Everything that the pipeline depends on. The entry point supplies it. */
export interface ServerEnvironment {
  firestore: Firestore;
  maxCommitBytes: number;
  auth: Auth;
  registry: Registry;
  getNow: () => Timestamp;
  sendPasswordSetupMail: (email: string, language: Language) => Promise<void>;
  onUsage?: (usage: Usage) => void;
}

/** The claims of a verified ID token. */
export interface Identity {
  userId: string;
  email: string;
  isEmailVerified: boolean;
  companyId?: string;
  roleId?: string;
}
