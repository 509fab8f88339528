export const activation = {
  title: 'Activate this phone',
  introduction: 'Enter the code from your office once. There is no password.',
  code: 'Activation code',
  codeHint: '8 characters, valid for 24 hours',
  deviceName: 'Device name',
  deviceNameHint: 'The office sees this name',
  submit: 'Activate',
  errors: {
    code_refused: 'Code invalid or expired',
    unreachable: 'No connection – activation needs network',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  },
  locked: {
    title: 'This phone is locked',
    message:
      'The office locked this phone. Its jobs, photos and signatures were removed from it. Ask the office for a new code to use it again.',
    action: 'Activate again',
  },
} as const;
