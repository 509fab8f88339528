import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { useEngineState } from '../../../queries/hooks';
import type { LocalJob } from '../../../sync/engine-types';

const PRIORITY_APPEARANCES = {
  urgent: { tone: 'danger', icon: TriangleAlert },
  emergency: { tone: 'danger-solid', icon: Siren },
} as const;

/** Marks a raised priority, a day other than today, and an office change that was not opened yet. */
export function JobBadges({ job: { priority, date, change } }: { job: LocalJob }) {
  const { t } = useTranslation();
  const today = useEngineState((state) => state.today);
  if (priority === 'normal' && date === today && !change) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {priority !== 'normal' && (
        <Pill label={t(`jobs.priority.${priority}`)} {...PRIORITY_APPEARANCES[priority]} />
      )}
      {date !== today && (
        <Pill
          tone="time"
          icon={Calendar}
          label={t(date < today ? 'jobs.fromYesterday' : 'jobs.tomorrow')}
        />
      )}
      {change && <Pill tone="chrome" icon={BellRing} label={t(`jobs.change.${change}`)} />}
    </View>
  );
}
