import { COLLECTIONS, COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import { companySettingsSchema } from '@glazeday/domain/company-settings';
import { jobSchema } from '@glazeday/domain/job';
import { stepRuleSchema } from '@glazeday/domain/step-rules';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import type { Schedule, ScheduleQuery } from './backend';

export async function fetchSchedule(
  firestore: Firestore,
  { installerId, firstDate, lastDate }: ScheduleQuery,
): Promise<Schedule> {
  const jobsQuery = query(
    collection(firestore, COLLECTIONS.jobs),
    where('installerId', '==', installerId),
    where('date', '>=', firstDate),
    where('date', '<=', lastDate),
  );
  const [jobs, rules, settings] = await Promise.all([
    getDocs(jobsQuery),
    getDocs(collection(firestore, COLLECTIONS.stepRules)),
    getDoc(doc(firestore, COMPANY_SETTINGS_PATH)),
  ]);
  return {
    jobs: jobs.docs.map((document) => jobSchema.parse(document.data())),
    rules: rules.docs.map((document) => stepRuleSchema.parse(document.data())),
    settings: companySettingsSchema.parse(settings.data() ?? {}),
  };
}
