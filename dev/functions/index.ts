import path from 'node:path';
import { DEFAULT_FUNCTIONS_REGION } from '@glazeday/domain/api/region';
import { createFunctions } from '../../functions/src/create-functions';
import { createLocalMediaStore } from './local-media-store';
import { createOutboxSenders } from './outbox';

// The bundle runs from <runtime directory>/functions.
const runtimeDirectory = path.resolve(import.meta.dirname, '..');

export const { activateDevice, checkDevice, requestDeletion, media, exportJob, runOfficeCommand } =
  createFunctions(
    {
      mediaStore: createLocalMediaStore(path.join(runtimeDirectory, 'media')),
      ...createOutboxSenders(path.join(runtimeDirectory, 'outbox.jsonl')),
    },
    { region: DEFAULT_FUNCTIONS_REGION },
  );
