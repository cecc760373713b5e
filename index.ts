import { registerRootComponent } from 'expo';
import { NativeDatePicker } from './components/ui/NativeDatePicker';
import { createApp } from './createApp';
import { parseAppConfig } from './services/appConfig';
import { createFirebaseClients } from './services/firebaseClients';
import { createNativeAdapters } from './services/platform/nativeAdapters';
import { createServices } from './services/services';

// Expo inlines a variable only where it is named in full.
const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
});
const adapters = createNativeAdapters(NativeDatePicker);
const firebaseClients = createFirebaseClients(config, adapters.authPersistence);

registerRootComponent(createApp(createServices(config, firebaseClients, adapters)));
