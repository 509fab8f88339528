export { StoreUnavailableScreen as default } from '../src/root/StoreUnavailableScreen';
