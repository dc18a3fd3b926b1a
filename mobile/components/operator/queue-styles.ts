import type { QueueKind } from '@freguesia/core/api/operator';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { StatusTone } from '@/constants/theme';

export const QUEUE_STYLES: Record<QueueKind, { icon: LucideIcon; tone: StatusTone }> = {
  refund: { icon: Undo2, tone: 'danger' },
  payment: { icon: ShieldAlert, tone: 'danger' },
  stuck_order: { icon: ClockAlert, tone: 'warning' },
  problem_report: { icon: LifeBuoy, tone: 'warning' },
  review: { icon: Flag, tone: 'info' },
  closed_business: { icon: Store, tone: 'warning' },
};
