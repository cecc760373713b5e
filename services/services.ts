import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { AppConfig } from './appConfig';
import { createCallOperation, type CallOperation } from './callOperation';
import type { FirebaseClients } from './firebaseClients';
import { createLiveQueryClient, type LiveQueryClient } from './liveQuery/liveQueryClient';
import { createQueryCache } from './liveQuery/queryCache';
import { createBackendMediaStore } from './media/backendMediaStore';
import type { MediaStore } from './media/mediaStore';
import type { PlatformAdapters } from './platform/platformAdapters';

export interface Services extends PlatformAdapters {
  auth: Auth;
  db: Firestore;
  callOperation: CallOperation;
  liveQueries: LiveQueryClient;
  mediaStore: MediaStore;
  contactEmail: string;
  /** Rendered below the sign-in form, when an entry point supplies one. */
  SignInFooter?: ComponentType;
}

/** On React Native, Firestore does not see the network return and may back off for a minute. */
async function reconnectFirestore(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

export function createServices(
  config: AppConfig,
  { auth, db, functions }: FirebaseClients,
  adapters: PlatformAdapters,
): Services {
  onlineManager.setEventListener(adapters.subscribeToNetwork);
  onlineManager.subscribe((isOnline) => {
    if (isOnline) reconnectFirestore(db).catch(console.error);
  });

  const callOperation = createCallOperation(functions);
  return {
    ...adapters,
    auth,
    db,
    callOperation,
    liveQueries: createLiveQueryClient(
      (query, observer) => query.subscribe(db, observer),
      createQueryCache(AsyncStorage),
    ),
    mediaStore: createBackendMediaStore({
      callOperation,
      fileSystem: adapters.fileSystem,
      putBytes: adapters.putBytes,
    }),
    contactEmail: config.contactEmail,
  };
}
