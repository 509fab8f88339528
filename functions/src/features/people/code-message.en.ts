export const codeMessageEn = {
  subject: 'Your Glazeday activation code',
  email:
    'Hello {{name}},\n\nOpen Glazeday on your phone and enter this activation code:\n\n{{code}}\n\nIt works once and is valid until {{expiry}}.\n\n{{sender}}',
  sms: '{{sender}}: Your Glazeday activation code is {{code}}. It works once, until {{expiry}}.',
};
