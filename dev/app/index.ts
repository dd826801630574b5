import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import type { AppServices } from '../../src/services/AppServices';
import { PROJECT_ID } from '../ports';
import { consoleCrashReporter } from './consoleCrashReporter';
import { localPushSender } from './localPushSender';
import { readLaunchOptions } from './readLaunchOptions';
import { createSandboxClock } from './sandboxClock';

const launchOptions = readLaunchOptions();

const services: AppServices = {
  profileName: launchOptions.profileName,
  firebaseOptions: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
  configureFirebase: async (createClients) => {
    const { connectEmulators } = await import('./connectEmulators');
    return connectEmulators(createClients(), launchOptions);
  },
  supportEmail: 'support@pennyburrow.example',
  clock: createSandboxClock(`http://${launchOptions.host}:${launchOptions.ports.sandbox}`),
  crashReporter: consoleCrashReporter,
  pushSender: localPushSender,
};

registerRootComponent(() => createElement(App, { services }));
