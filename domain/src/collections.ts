export const COLLECTIONS = {
  activationAttempts: 'activationAttempts',
  activationCodes: 'activationCodes',
  auditLog: 'auditLog',
  deletionRequests: 'deletionRequests',
  devices: 'devices',
  feedback: 'feedback',
  installers: 'installers',
  jobs: 'jobs',
  officeMembers: 'officeMembers',
  photos: 'photos',
  photoSlots: 'photoSlots',
  settings: 'settings',
  signatures: 'signatures',
  stepRules: 'stepRules',
  uploadReceipts: 'uploadReceipts',
} as const;

export const COMPANY_SETTINGS_PATH = `${COLLECTIONS.settings}/company`;
