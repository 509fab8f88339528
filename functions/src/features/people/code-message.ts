import { formatActivationCode } from '@glazeday/domain/activation-code';
import type { IssuedCode } from '@glazeday/domain/commands/people';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import { createDateFormatters, DOCUMENT_LOCALES } from '@glazeday/domain/date-formatters';
import type { Installer } from '@glazeday/domain/people';
import { warn } from 'firebase-functions/logger';
import { createInstance } from 'i18next';
import type { MessageSender, OutboundMessage } from '../../integrations/integrations';
import { codeMessageDe } from './code-message.de';
import { codeMessageEn } from './code-message.en';

interface CodeMessageContent {
  installer: Pick<Installer, 'id' | 'displayName' | 'email' | 'mobile'>;
  code: string;
  expiresAt: Date;
  settings: CompanySettings;
}

/** Tries e-mail, then SMS. A failure is not thrown, because the console also shows the code. */
export async function sendCodeMessage(
  messageSender: MessageSender | null,
  content: CodeMessageContent,
): Promise<IssuedCode['delivery']> {
  const messages = await composeMessages(content);
  if (!messageSender || messages.length === 0) return 'not_sent';

  for (const message of messages) {
    try {
      await messageSender.send(message);
      return message.channel;
    } catch {
      // The provider's error is not logged, because it may quote the recipient or the code.
      warn(`Sending a code to installer ${content.installer.id} by ${message.channel} failed`);
    }
  }
  return 'failed';
}

async function composeMessages({ installer, code, expiresAt, settings }: CodeMessageContent) {
  const t = await createInstance().init({
    lng: settings.documentLanguage,
    resources: { en: { translation: codeMessageEn }, de: { translation: codeMessageDe } },
    interpolation: { escapeValue: false },
  });
  const locale = DOCUMENT_LOCALES[settings.documentLanguage];
  const { formatDateTime } = createDateFormatters(locale, settings.timeZone);
  const values = {
    name: installer.displayName,
    sender: settings.name || 'Glazeday',
    code: formatActivationCode(code),
    expiry: formatDateTime(expiresAt.toISOString()),
  };

  const messages: OutboundMessage[] = [];
  if (installer.email) {
    const text = t('email', values);
    messages.push({ channel: 'email', to: installer.email, subject: t('subject'), text });
  }
  if (installer.mobile) {
    messages.push({ channel: 'sms', to: installer.mobile, text: t('sms', values) });
  }
  return messages;
}
