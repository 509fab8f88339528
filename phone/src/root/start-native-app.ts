import { createNativeWatchLink } from '../features/watch/native-watch-link';
import { registerBackgroundSync } from '../platform/background-sync';
import { reportError } from '../platform/crash-reports';
import { cryptoProvider } from '../platform/crypto-provider';
import { databaseFile } from '../platform/database-file';
import { DatePicker } from '../platform/DatePicker';
import { privateFiles } from '../platform/private-files';
import { secretStore } from '../platform/secret-store';
import { SheetTextInput } from '../platform/SheetTextInput';
import { temporaryFiles } from '../platform/temporary-files';
import type { EngineDependencies } from '../sync/dependencies';
import { startPhoneApp } from './start-phone-app';

/** Starts the app with the iOS and Android adapters. Call it at an entry file's module scope. */
export function startNativeApp(
  services: Pick<EngineDependencies, 'backend' | 'pushChannel'>,
): void {
  const engine = startPhoneApp({
    engine: {
      ...services,
      secretStore,
      databaseFile,
      fileStore: privateFiles,
      crypto: cryptoProvider,
      reportError,
    },
    ui: { DatePicker, SheetTextInput, temporaryFiles, reportError },
    watchLink: createNativeWatchLink(),
  });
  registerBackgroundSync(engine);
}
