export { LockedScreen as default } from '../src/features/activation/screens/LockedScreen';
