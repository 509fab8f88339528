import { getSlotMinutes } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { useRef, useState } from 'react';
import { moveSlot, type Slot } from '../jobs/slots';

const STEP_MINUTES = 30;

export interface JobMove {
  job: Job;
  target: Slot & Pick<Job, 'installerId'>;
}

/** Tracks a job that is dragged on the board. `pointerMinutes` is the wall-clock minute under the pointer. */
export function useJobDrag(onDrop: (move: JobMove) => void) {
  const origin = useRef<{ job: Job; pointerMinutes: number }>(null);
  const [preview, setPreview] = useState<JobMove | null>(null);

  /** Returns null if no job is being dragged, or if it would stay where it is. */
  function getMove(installerId: string, pointerMinutes: number): JobMove | null {
    if (!origin.current) return null;
    const { job } = origin.current;
    const stepCount = Math.round((pointerMinutes - origin.current.pointerMinutes) / STEP_MINUTES);
    if (stepCount === 0 && installerId === job.installerId) return null;
    const slot = moveSlot(job, getSlotMinutes(job).start + stepCount * STEP_MINUTES);
    return { job, target: { ...slot, installerId } };
  }

  function endDrag() {
    origin.current = null;
    setPreview(null);
  }

  return {
    preview,
    startDrag: (job: Job, pointerMinutes: number) => {
      origin.current = { job, pointerMinutes };
    },
    showPreview: (installerId: string, pointerMinutes: number) =>
      setPreview(getMove(installerId, pointerMinutes)),
    dropJob: (installerId: string, pointerMinutes: number) => {
      const move = getMove(installerId, pointerMinutes);
      endDrag();
      if (move) onDrop(move);
    },
    endDrag,
  };
}

export type JobDrag = ReturnType<typeof useJobDrag>;
