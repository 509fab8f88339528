import { useTranslation } from 'react-i18next';
import { Skeleton } from '../ui/States';

const BLOCK_CLASSES = ['ml-8 w-1/3', 'ml-24 w-1/4', 'ml-4 w-1/5', 'ml-16 w-2/5'];

export function BoardSkeleton() {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')} className="overflow-hidden pt-8">
      {BLOCK_CLASSES.map((blockClasses) => (
        <div key={blockClasses} className="flex h-20 items-center border-t px-5">
          <Skeleton className="h-4 w-24" />
          <Skeleton className={`h-16 ${blockClasses}`} />
        </div>
      ))}
    </div>
  );
}
