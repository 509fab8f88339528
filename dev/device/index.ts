import '@expo/metro-runtime';
import './global.css';
import Constants from 'expo-constants';
import { startNativeApp } from '../../phone/src/root/start-native-app';
import { getPorts, HOST } from '../environment/addresses';
import { createEmulatorBackend } from '../network/emulator-backend';

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? HOST}`);
const ports = getPorts(Number(process.env.EXPO_PUBLIC_BASE_PORT ?? 4700));

startNativeApp({ backend: createEmulatorBackend(ports.phoneProxy, hostname) });
