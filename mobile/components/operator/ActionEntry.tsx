import type { OperatorAction, OperatorActionType } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';

const ICONS: Record<OperatorActionType, LucideIcon> = {
  grant_operator: KeyRound,
  revoke_operator: KeyRound,
  cancel_order: Ban,
  refund_order: Undo2,
  retry_refund: Undo2,
  take_over_refund: Undo2,
  hand_back_refund: Undo2,
  settle_refund: Undo2,
  dismiss_payment_flag: ShieldAlert,
  answer_problem_report: LifeBuoy,
  hide_review: Flag,
  keep_review: Flag,
  suspend_business: Store,
  restore_business: Store,
  suspend_account: UserRound,
  restore_account: UserRound,
  create_payout_batch: Landmark,
  mark_payout_paid: Landmark,
  cancel_payout: Landmark,
};

interface ActionEntryProps {
  action: OperatorAction;
  /** Names what the action applied to. */
  subject?: string | null;
  timeZone?: string;
}

/** One entry of the action log: what, why, who and when. */
export function ActionEntry({ action, subject, timeZone }: ActionEntryProps): ReactNode {
  const { t } = useTranslation();
  const { operator, amountCents } = action;
  const signature = [
    formatDateTime(action.createdAt, timeZone),
    operator?.name ?? t('operator.log.commandLine'),
    operator?.email ?? action.systemUserName,
  ];
  return (
    <View className="shrink grow flex-row gap-3">
      <IconDisc icon={ICONS[action.type]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" weight="semibold" tone="ink" className="shrink">
            {t(`operator.actions.${action.type}.done`)}
          </Text>
          {amountCents ? (
            <Text variant="label" weight="semibold" tone="ink">
              {formatMoney(amountCents)}
            </Text>
          ) : null}
        </View>
        {subject ? (
          <Text variant="small" tone="body">
            {subject}
          </Text>
        ) : null}
        <Text selectable variant="small">
          {action.reason}
        </Text>
        <Text variant="caption" className="mt-1">
          {signature.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
