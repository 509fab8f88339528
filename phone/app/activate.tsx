export { ActivationScreen as default } from '../src/features/activation/screens/ActivationScreen';
