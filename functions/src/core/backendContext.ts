import type { PushSender } from '@clubform/domain/pushGateway';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CoachModel } from '../ai-coach/coachModel';
import type { Mailer } from '../mail/mailer';
import type { ObjectStorage } from '../media/objectStorage';

export interface BackendSettings {
  /** Signs upload URLs and keys the hashes of sign-in codes. */
  signingSecret: string;
  /** The public address of the uploadPart HTTP function. */
  uploadUrl: string;
  safeguardingEmail: string;
  poseModelDirectory: string;
}

/** What an entry point constructs and passes to createBackend. */
export interface BackendDependencies {
  db: Firestore;
  auth: Auth;
  storage: ObjectStorage;
  pushSender: PushSender;
  mailer: Mailer;
  coachModel: CoachModel;
  settings: BackendSettings;
}

/** The names of the task queue functions. */
export type TaskName = 'analyzeVideo' | 'runDeletion';

export interface TaskQueue {
  enqueue(name: TaskName, payload: Record<string, unknown>): Promise<void>;
}

export interface BackendContext extends BackendDependencies {
  taskQueue: TaskQueue;
}

/** Secrets are unavailable while functions are being declared, so handlers get the context late. */
export type GetContext = () => BackendContext;
