import { formatAddress, type Job } from '@glazeday/domain/job';

type JobLocation = Pick<Job, 'street' | 'postcode' | 'city' | 'lat' | 'lng'>;

export function getMapsUrl(job: JobLocation, platform: string): string {
  const address = encodeURIComponent(formatAddress(job));
  const coordinates = job.lat !== null && job.lng !== null ? `${job.lat},${job.lng}` : null;
  const query = coordinates ?? address;
  return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
}

/** Keeps only digits and the plus sign, because `*`, `#`, `,` and `;` are dialler commands. */
export function getCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
