import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { createFirebaseClients } from '@/services/firebaseClients';
import { createNativeAdapters } from '@/services/platform/nativeAdapters';
import { createServices, type Services } from '@/services/services';
import { DEV_APP_CONFIG, DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { browserAdapters } from './browserAdapters';
import { TestLoginButtons } from './TestLoginButtons';

export function createDevServices(): Services {
  const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
  const adapters = Platform.OS === 'web' ? browserAdapters : createNativeAdapters(NativeDatePicker);
  const clients = createFirebaseClients(DEV_APP_CONFIG, adapters.authPersistence);
  connectAuthEmulator(clients.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, DEV_PORTS.functions);
  return { ...createServices(DEV_APP_CONFIG, clients, adapters), SignInFooter: TestLoginButtons };
}
