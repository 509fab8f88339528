import '@expo/metro-runtime';
import './global.css';
import { createFirebaseBackend } from './src/backend/firebase-backend';
import { startCrashReports } from './src/platform/crash-reports';
import { readRuntimeSettings } from './src/platform/settings';
import { startNativeApp } from './src/root/start-native-app';

const { sentryDsn, ...backendOptions } = readRuntimeSettings();

startCrashReports(sentryDsn);

startNativeApp({
  backend: createFirebaseBackend(backendOptions),
  // Plug in your company's PushChannel here; see docs/phone-app.md.
  pushChannel: undefined,
});
