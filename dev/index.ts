import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../createApp';
import { createDevServices } from './app/createDevServices';

registerRootComponent(createApp(createDevServices()));
