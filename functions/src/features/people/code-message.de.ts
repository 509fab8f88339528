import type { codeMessageEn } from './code-message.en';

export const codeMessageDe: typeof codeMessageEn = {
  subject: 'Ihr Freischaltcode für Glazeday',
  email:
    'Guten Tag {{name}},\n\nöffnen Sie Glazeday auf Ihrem Telefon und geben Sie diesen Freischaltcode ein:\n\n{{code}}\n\nEr gilt einmalig bis {{expiry}}.\n\n{{sender}}',
  sms: '{{sender}}: Ihr Freischaltcode für Glazeday lautet {{code}}. Er gilt einmalig bis {{expiry}}.',
};
