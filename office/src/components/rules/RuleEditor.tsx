import { jobStatusSchema, type JobStatus } from '@glazeday/domain/statuses';
import type { StepRule } from '@glazeday/domain/step-rules';
import { useState, type ReactNode } from 'react';
import { Skeleton } from '../ui/States';
import { PhonePreview } from './PhonePreview';
import { RuleGrid } from './RuleGrid';

const LAYOUT_CLASSES = 'grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_16rem]';

interface RuleEditorProps {
  rules: readonly StepRule[];
  /** Shown beside the grid, so that a new warning does not move the control under the pointer. */
  warnings: ReactNode;
  onChange: (rules: StepRule[]) => void;
}

export function RuleEditor({ rules, warnings, onChange }: RuleEditorProps) {
  const [previewStatus, setPreviewStatus] = useState<JobStatus>('scheduled');
  return (
    <div className={LAYOUT_CLASSES}>
      <RuleGrid
        rules={rules}
        selectedStatus={previewStatus}
        onSelectStatus={setPreviewStatus}
        onChange={onChange}
      />
      <div className="space-y-4 xl:sticky xl:top-20">
        {warnings}
        <PhonePreview rules={rules} status={previewStatus} />
      </div>
    </div>
  );
}

export function RuleEditorSkeleton() {
  return (
    <div className={LAYOUT_CLASSES}>
      <div className="surface-card divide-y">
        {jobStatusSchema.options.map((status) => (
          <div key={status} className="flex gap-6 p-4">
            <Skeleton className="h-6 w-24" />
            <Skeleton className="h-14 flex-1" />
          </div>
        ))}
      </div>
      <Skeleton className="h-112" />
    </div>
  );
}
