import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration } from 'react-native';
import { useNotices } from '../../../queries/hooks';

const VIBRATION_PATTERN_MS = [0, 500, 500, 500];

/** Vibrates once for each new emergency, on whichever screen is open. */
export function useEmergencyAlert(): void {
  const { t } = useTranslation();
  const { data: notices } = useNotices();
  const announcedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const announcedIds = announcedIdsRef.current;
    const newNotices = (notices ?? []).filter(
      ({ id, type }) => type === 'new_emergency' && !announcedIds.has(id),
    );
    if (newNotices.length === 0) return;
    for (const { id } of newNotices) announcedIds.add(id);
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    AccessibilityInfo.announceForAccessibility(t('jobs.notices.newEmergency'));
  }, [notices, t]);
}
