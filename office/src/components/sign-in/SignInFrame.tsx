import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Wordmark } from '../shell/Wordmark';
import { PageHeader } from '../ui/PageHeader';

interface SignInFrameProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SignInFrame({ title, description, children }: SignInFrameProps) {
  const { t } = useTranslation();
  return (
    <main className="grid min-h-dvh grid-cols-1 grid-rows-[auto_1fr] lg:grid-cols-[2fr_3fr] lg:grid-rows-1">
      <div className="surface-chrome flex flex-col justify-between p-4 lg:p-10">
        <Wordmark />
        <img src="/mark.svg" alt="" className="hidden w-96 self-center lg:block" />
        <p className="hidden max-w-sm text-xl text-on-chrome-muted lg:block">
          {t('signIn.tagline')}
        </p>
      </div>
      <div className="flex items-start justify-center p-4 sm:items-center">
        <div className="surface-card flex w-full max-w-md flex-col gap-5 p-6 sm:p-8">
          <PageHeader title={title} description={description} />
          {children}
        </div>
      </div>
    </main>
  );
}
