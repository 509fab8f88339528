import { useTranslation } from 'react-i18next';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-1 text-xl font-semibold tracking-tight">
      <img src="/mark.svg" alt="" className="size-10" />
      {t('common.productName')}
    </div>
  );
}
