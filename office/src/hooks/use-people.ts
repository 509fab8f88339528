import { deletionRequestSchema, deviceSchema, officeMemberSchema } from '@glazeday/domain/people';
import { orderBy, query } from 'firebase/firestore';
import { getCollection } from '../services/firestore';
import { queryKeys } from './query-keys';
import { useLiveQuery } from './use-live-query';

export function useDevices() {
  return useLiveQuery(queryKeys.devices, getCollection('devices'), deviceSchema);
}

export function useDeletionRequests() {
  return useLiveQuery(
    queryKeys.deletionRequests,
    getCollection('deletionRequests'),
    deletionRequestSchema,
  );
}

export function useOfficeMembers() {
  const membersQuery = query(getCollection('officeMembers'), orderBy('email'));
  return useLiveQuery(queryKeys.officeMembers, membersQuery, officeMemberSchema);
}
