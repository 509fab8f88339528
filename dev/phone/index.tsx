import '@expo/metro-runtime';
import './global.css';
import { TextInput } from 'react-native';
import { startPhoneApp } from '../../phone/src/root/start-phone-app';
import { getOrigin, getPortsFromService } from '../environment/addresses';
import { webCryptoProvider } from '../environment/web-crypto-provider';
import { createEmulatorBackend } from '../network/emulator-backend';
import { createBrowserWatchLink } from '../watch/browser-watch-link';
import { BrowserDatePicker } from './BrowserDatePicker';
import { databaseFile } from './database-file';
import { privateFiles, temporaryFiles } from './files';
import { connectToHub } from './hub-connection';
import { secretStore } from './secret-store';

const ports = getPortsFromService('phone', Number(location.port));
const hubOrigin = getOrigin(ports.hub);
const hub = connectToHub(hubOrigin);
const reportError = (error: unknown) => console.error(error);

const engine = startPhoneApp({
  engine: {
    secretStore,
    databaseFile,
    fileStore: privateFiles,
    backend: createEmulatorBackend(ports.phoneProxy),
    crypto: webCryptoProvider,
    pushChannel: hub.pushChannel,
    reportError,
  },
  ui: { DatePicker: BrowserDatePicker, SheetTextInput: TextInput, temporaryFiles, reportError },
  watchLink: createBrowserWatchLink(hubOrigin),
});

hub.onNetworkChange((isOnline) => engine.setNetworkAvailable(isOnline));
