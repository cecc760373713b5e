import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import './global.css';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/services';

/** The root component over the routes in app/. Each entry point passes its own services. */
export function createApp(services: Services): ComponentType {
  // RootLayout hides it once the fonts and the theme have loaded.
  SplashScreen.preventAutoHideAsync().catch(console.error);
  const routes = require.context('./app');
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
