import type { Step } from '@glazeday/domain/statuses';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Ruler from 'lucide-react-native/icons/ruler';
import UserX from 'lucide-react-native/icons/user-x';

export const STEP_ICONS: Record<Step, LucideIcon> = {
  arrived: MapPinCheck,
  completed: CircleCheck,
  follow_up: CalendarClock,
  customer_absent: UserX,
  measure_differs: Ruler,
};
