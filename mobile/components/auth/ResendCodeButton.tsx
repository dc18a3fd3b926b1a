import { CODE_RESEND_DELAY_MS } from '@freguesia/core/codes';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useServerNow } from '@/hooks/useServerNow';
import { formatCountdown } from '@/lib/format';
import { getServerNow } from '@/lib/server-time';
import { showErrorToast, showToast } from '@/lib/toast';

/** Mount it when the first code is sent: the countdown starts then. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      setSentAt(getServerNow());
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });
  const remainingMs = CODE_RESEND_DELAY_MS - Math.max(0, now.getTime() - sentAt.getTime());
  return (
    <Button
      variant="text"
      size="small"
      label={
        remainingMs > 0
          ? t('auth.code.resendIn', { time: formatCountdown(remainingMs) })
          : t('auth.code.resend')
      }
      disabled={remainingMs > 0}
      loading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
