import type { Notice } from '../../sync/engine-types';

export interface NoticeGroup {
  first: Notice;
  /** `first` and every other notice with the same job and cause. */
  notices: Notice[];
}

function getCause(notice: Notice): string {
  return notice.type === 'item_rejected' ? notice.reason : notice.type;
}

/** Returns the rejections or the job removal to show next. Emergencies have their own banner. */
export function findNoticeGroup(notices: readonly Notice[]): NoticeGroup | null {
  const first = notices.find(({ type }) => type !== 'new_emergency');
  if (!first) return null;
  return {
    first,
    notices: notices.filter(
      (notice) => notice.job.id === first.job.id && getCause(notice) === getCause(first),
    ),
  };
}
