import { compareSlotStarts } from '@glazeday/domain/attention';
import { getSlotMinutes, toWallClockMinutes } from '@glazeday/domain/calendar';
import { isCarriedOver } from '@glazeday/domain/day-order';
import type { Job } from '@glazeday/domain/job';
import type { Installer } from '@glazeday/domain/people';
import { isOpenStatus } from '@glazeday/domain/statuses';
import { getBlockMinutes } from './time-axis';

export interface BoardRow {
  installer: Installer;
  /** Open jobs of the previous day that still occupy the installer. */
  carriedOverJobs: Job[];
  /** The day's jobs by slot start. Jobs whose blocks overlap are in different lanes. */
  placedJobs: { job: Job; laneIndex: number }[];
}

interface BoardData {
  installers: readonly Installer[];
  /** The jobs of `date` and of the day before. */
  jobs: readonly Job[];
  date: string;
  today: string;
}

function assignLanes(sortedJobs: readonly Job[]): BoardRow['placedJobs'] {
  const laneEnds: number[] = [];
  return sortedJobs.map((job) => {
    const { start, end } = getBlockMinutes(job);
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = end;
    return { job, laneIndex };
  });
}

function isOpenPastMidnight(job: Job, date: string): boolean {
  const endsOnDate = getSlotMinutes(job).end > toWallClockMinutes(date, '00:00');
  return job.date < date && endsOnDate && isOpenStatus(job.status);
}

/** Every active installer gets a row; an inactive one only on a day with jobs. */
export function buildBoardRows({ installers, jobs, date, today }: BoardData): BoardRow[] {
  const sortedJobs = jobs.toSorted(compareSlotStarts);
  return installers
    .map((installer) => {
      const ownJobs = sortedJobs.filter((job) => job.installerId === installer.id);
      return {
        installer,
        carriedOverJobs: ownJobs.filter((job) =>
          date === today ? isCarriedOver(job, today) : isOpenPastMidnight(job, date),
        ),
        placedJobs: assignLanes(ownJobs.filter((job) => job.date === date)),
      };
    })
    .filter(
      (row) => row.installer.active || row.placedJobs.length + row.carriedOverJobs.length > 0,
    );
}
