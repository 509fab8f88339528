import { DEFAULT_FUNCTIONS_REGION } from '@glazeday/domain/api/region';
import { defineString } from 'firebase-functions/params';
import { createFunctions } from './create-functions';
import {
  mediaStore,
  messageSender,
  pushSender,
  secretNames,
} from './integrations/company-integrations';
import { requireMediaStore } from './integrations/require-media-store';

const region = defineString('GLAZEDAY_FUNCTIONS_REGION', {
  default: DEFAULT_FUNCTIONS_REGION,
  description: 'The region of the functions. Choose the region of the Firestore database.',
});

export const { activateDevice, checkDevice, requestDeletion, media, exportJob, runOfficeCommand } =
  createFunctions(
    { mediaStore: requireMediaStore(mediaStore), messageSender, pushSender },
    { region, secrets: secretNames },
  );
