export const account = {
  title: 'Account',
  installer: 'Installer',
  company: 'Company',
  device: 'Device',
  version: 'App version',
  deletion: {
    label: 'Your data',
    explanation:
      'You can ask the office to delete your name, contact details and devices. Job records needed for invoicing are kept without your name.',
    action: 'Ask for deletion',
    confirmTitle: 'Ask the office to delete your data?',
    confirmMessage: 'Once the office deletes it, this phone is locked and you get no more jobs.',
    confirm: 'Send request',
    requested: 'Deletion requested on {{time}}. The office has your request.',
    failed: 'The request was not sent. Check your connection and try again.',
  },
} as const;
