import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { Phone } from 'lucide-react';

/** `phoneNumber` is in E.164 format. */
export function PhoneLink({ phoneNumber }: { phoneNumber: string }) {
  return (
    <a
      href={`tel:${phoneNumber}`}
      className="text-link flex min-h-6 w-fit items-center gap-1.5 whitespace-nowrap"
    >
      <Phone className="size-3.5" />
      {formatPhoneNumber(phoneNumber)}
    </a>
  );
}
