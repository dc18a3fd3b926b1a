import type { OrderStatus } from '@freguesia/core/order-states';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { StatusTone } from '@/constants/theme';

export const ORDER_STATUS_STYLES: Record<OrderStatus, { tone: StatusTone; icon: LucideIcon }> = {
  pending_payment: { tone: 'warning', icon: Wallet },
  paid: { tone: 'warning', icon: Hourglass },
  accepted: { tone: 'info', icon: ThumbsUp },
  preparing: { tone: 'info', icon: Package },
  ready: { tone: 'info', icon: PackageCheck },
  out_for_delivery: { tone: 'info', icon: Bike },
  delivered: { tone: 'success', icon: CircleCheck },
  picked_up: { tone: 'success', icon: CircleCheck },
  payment_failed: { tone: 'danger', icon: CircleX },
  rejected: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'danger', icon: Ban },
};
