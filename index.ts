import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import type { AppServices } from './src/services/AppServices';
import { systemClock } from './src/services/clock';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`EXPO_PUBLIC_${name} was not set at build time. See .env.example.`);
  return value;
}

const services: AppServices = {
  profileName: 'default',
  firebaseOptions: {
    apiKey: requireSetting('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  supportEmail: requireSetting('SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
  clock: systemClock,
};

registerRootComponent(() => createElement(App, { services }));
