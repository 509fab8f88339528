import { useTranslation } from 'react-i18next';
import { useEngineState } from '../queries/hooks';
import { createFormatters } from './formatters';

export function useFormatters() {
  const { i18n } = useTranslation();
  const timeZone = useEngineState((state) => state.settings.timeZone);
  return createFormatters(i18n.language, timeZone);
}
