import type { TFunction } from 'i18next';
import type { SiteRecord } from '../../sync/engine-types';

export function getRecordTitle(item: SiteRecord, t: TFunction, photoCount = 1): string {
  switch (item.kind) {
    case 'feedback':
      return t(`jobs.step.${item.record.step}`);
    case 'photo':
      return t(`queue.photo.${item.record.category}`, { count: photoCount });
    case 'signature':
      return t('queue.signature', { name: item.record.signerName });
  }
}

/** Returns the device time at which the installer made the record. */
export function getRecordTime(item: SiteRecord): string {
  switch (item.kind) {
    case 'feedback':
      return item.record.occurredAt;
    case 'photo':
      return item.record.takenAt;
    case 'signature':
      return item.record.signedAt;
  }
}
