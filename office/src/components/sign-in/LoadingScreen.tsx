import { useTranslation } from 'react-i18next';

export function LoadingScreen({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-4 p-6 text-center">
      <img src="/mark.svg" alt="" className="size-16 motion-safe:animate-pulse" />
      <p role="status" className="text-ink-muted">
        {message ?? t('common.loading')}
      </p>
    </main>
  );
}
