import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { createOfficeCommandFunction } from './core/office-command';
import { companyHandlers } from './features/company';
import { createDeviceFunctions } from './features/devices';
import { createExportFunctions, exportHandlers } from './features/export';
import { importHandlers } from './features/import';
import { jobHandlers } from './features/jobs';
import { createMediaFunctions } from './features/media';
import { peopleHandlers } from './features/people';
import type { Integrations } from './integrations/integrations';

const officeCommandHandlers = {
  ...jobHandlers,
  ...peopleHandlers,
  ...companyHandlers,
  ...importHandlers,
  ...exportHandlers,
};

export function createFunctions(integrations: Integrations, options: GlobalOptions) {
  initializeApp();
  setGlobalOptions(options);
  return {
    ...createDeviceFunctions(),
    ...createMediaFunctions(integrations),
    ...createExportFunctions(integrations),
    runOfficeCommand: createOfficeCommandFunction(officeCommandHandlers, integrations),
  };
}
