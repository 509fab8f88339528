export { TodayScreen as default } from '../../src/features/jobs/screens/TodayScreen';
