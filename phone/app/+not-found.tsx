export { NotFoundScreen as default } from '../src/root/NotFoundScreen';
