import type { WatchRequirements } from '@glazeday/domain/watch-messages';
import { Calendar, CircleCheck, Lock, Smartphone, TriangleAlert } from 'lucide-react';
import { formatMissing, localize } from './texts';

const ICON_BY_NOTICE = {
  stored: <CircleCheck className="accent" />,
  alreadyReported: <CircleCheck className="accent" />,
  finishedDay: <CircleCheck className="accent" />,
  emptyDay: <Calendar className="accent" />,
  locked: <Lock className="amber" />,
  unreachable: <Smartphone className="amber" />,
  notActivated: <Smartphone className="amber" />,
  notLoaded: <Smartphone className="amber" />,
  outOfDate: <TriangleAlert className="amber" />,
  updateNeeded: <TriangleAlert className="amber" />,
  missing: <TriangleAlert className="amber" />,
  jobChanged: <TriangleAlert className="amber" />,
  notSaved: <TriangleAlert className="amber" />,
};

export type Notice = keyof typeof ICON_BY_NOTICE;

export function WatchNotice({
  notice,
  missing = [],
}: {
  notice: Notice;
  missing?: WatchRequirements;
}) {
  return (
    <div className="watch-notice" role="status">
      {ICON_BY_NOTICE[notice]}
      <strong>{localize(`notice.${notice}.title`)}</strong>
      {missing.length > 0 && <span className="amber">{formatMissing(missing)}</span>}
      <small>{localize(`notice.${notice}.detail`)}</small>
    </div>
  );
}

export function WatchWarning({ textKey }: { textKey: string }) {
  return (
    <small className="watch-warning amber">
      <TriangleAlert size={16} />
      {localize(textKey)}
    </small>
  );
}
