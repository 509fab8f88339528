import { COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import {
  companySettingsSchema,
  DEFAULT_COMPANY_SETTINGS,
  type CompanySettings,
} from '@glazeday/domain/company-settings';
import { installerSchema, type Installer } from '@glazeday/domain/people';
import { stepRuleSchema } from '@glazeday/domain/step-rules';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getCollection, subscribeToQuery } from '../services/firestore';
import { createLiveQueryOptions } from '../services/live-queries';
import { queryKeys } from './query-keys';
import { useLiveDocument, useLiveQuery } from './use-live-query';

export function useSettingsQuery() {
  return useLiveDocument(COMPANY_SETTINGS_PATH, companySettingsSchema);
}

/** Pages render only after the settings have loaded, so the defaults mean a new installation. */
export function useSettings(): CompanySettings {
  return useSettingsQuery().data ?? DEFAULT_COMPANY_SETTINGS;
}

export function useStepRules() {
  return useLiveQuery(queryKeys.stepRules, getCollection('stepRules'), stepRuleSchema);
}

function sortByName(installers: Installer[]): Installer[] {
  return installers.toSorted((left, right) => left.displayName.localeCompare(right.displayName));
}

/** Returns all installers by name, including inactive and deleted ones. */
export function useInstallers() {
  return useQuery({
    ...createLiveQueryOptions<Installer[]>(queryKeys.installers, (observer) =>
      subscribeToQuery(getCollection('installers'), installerSchema, observer),
    ),
    select: sortByName,
  });
}

/** The returned function gives an empty name until the installers have loaded. */
export function useInstallerName(): (installerId: string) => string {
  const { t } = useTranslation();
  const installers = useInstallers().data;
  return (installerId) => {
    if (!installers) return '';
    const installer = installers.find(({ id }) => id === installerId);
    return installer?.displayName || t('common.deletedInstaller');
  };
}
