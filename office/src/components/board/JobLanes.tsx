import type { Clock } from '@glazeday/domain/attention';
import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { cx } from 'class-variance-authority';
import { Plus } from 'lucide-react';
import { useRef, type DragEvent } from 'react';
import type { BoardRow } from './board-rows';
import { JobBlock } from './JobBlock';
import { getBlockMinutes, type TimeAxis } from './time-axis';
import type { JobDrag } from './use-job-drag';

export interface JobLanesProps {
  row: BoardRow;
  axis: TimeAxis;
  now: Clock;
  drag: JobDrag;
  /** `hour` is set if the dispatcher clicked a free hour. */
  onCreateJob: (hour?: number) => void;
}

function getBlockStyle(job: Job, axis: TimeAxis) {
  const { start, end } = getBlockMinutes(job);
  const startPercent = axis.getOffsetPercent(start);
  return { marginLeft: `${startPercent}%`, width: `${axis.getOffsetPercent(end) - startPercent}%` };
}

/** Draws the hour grid. Its cells are a pointer shortcut for the row's New job button. */
function HourCells({ axis, onSelect }: { axis: TimeAxis; onSelect?: (hour: number) => void }) {
  return (
    <div aria-hidden className="absolute inset-0 flex">
      {axis.columns.map(({ hour, isIdle, widthPercent }) => (
        <div
          key={hour}
          className={cx('border-l border-line/70', isIdle && 'bg-ground/70')}
          style={{ width: `${widthPercent}%` }}
        >
          {onSelect && (
            <div
              className="flex h-full cursor-pointer items-center justify-center bg-action-tint/60 text-action opacity-0 hover:opacity-100"
              onClick={() => onSelect(hour)}
            >
              <Plus className="size-4" />
            </div>
          )}
        </div>
      ))}
    </div>
  );
}

/** One installer's jobs along the hours. Dragging a scheduled job is a pointer shortcut for Edit. */
export function JobLanes({ row, axis, now, drag, onCreateJob }: JobLanesProps) {
  const { installer, placedJobs } = row;
  const { preview } = drag;
  const containerRef = useRef<HTMLDivElement>(null);

  function getPointerMinutes({ clientX }: DragEvent): number {
    const { left, width } = containerRef.current?.getBoundingClientRect() ?? new DOMRect();
    return axis.getWallClockMinutes((100 * (clientX - left)) / width);
  }

  function handleDragOver(event: DragEvent) {
    if (!installer.active) return;
    event.preventDefault();
    drag.showPreview(installer.id, getPointerMinutes(event));
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    drag.dropJob(installer.id, getPointerMinutes(event));
  }

  return (
    <div
      ref={containerRef}
      className="relative flex-1"
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDrop={handleDrop}
    >
      <HourCells axis={axis} onSelect={installer.active ? onCreateJob : undefined} />
      <ul className="grid grid-cols-1 gap-y-1 py-2">
        {placedJobs.map(({ job, laneIndex }) => (
          <li
            key={job.id}
            className="z-10 col-start-1 px-px"
            style={{ gridRow: laneIndex + 1, ...getBlockStyle(job, axis) }}
          >
            <JobBlock
              job={job}
              now={now}
              onDragStart={(event) => drag.startDrag(job, getPointerMinutes(event))}
              onDragEnd={drag.endDrag}
            />
          </li>
        ))}
      </ul>
      {preview?.target.installerId === installer.id && (
        <div
          aria-hidden
          className="pointer-events-none absolute inset-y-1 z-10 min-w-fit rounded-lg border-2 border-dashed border-action bg-action-tint/90 px-1.5 py-1 text-xs font-semibold whitespace-nowrap text-action tabular-nums"
          style={getBlockStyle({ ...preview.job, ...preview.target }, axis)}
        >
          {formatSlot(preview.target)}
        </div>
      )}
    </div>
  );
}
