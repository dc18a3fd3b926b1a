import { useState, type ReactNode } from 'react';
import type { ActionFormProps } from './ActionSheet';
import { BatchForm } from './BatchForm';
import { OpenActionContext, type ConsoleAction } from './console-actions';
import { RefundForm } from './RefundForm';
import { TextActionForm } from './TextActionForm';

function ActionForm({ action, onClose }: ActionFormProps<ConsoleAction>): ReactNode {
  if (action.type === 'refund_order') return <RefundForm action={action} onClose={onClose} />;
  if (action.type === 'create_payout_batch') return <BatchForm action={action} onClose={onClose} />;
  return <TextActionForm action={action} onClose={onClose} />;
}

/** Holds the open form outside the lists, where a refetch could remove its row or recycle it for another record. */
export function ActionHost({ children }: { children: ReactNode }): ReactNode {
  const [action, setAction] = useState<ConsoleAction | null>(null);
  return (
    <OpenActionContext value={setAction}>
      {children}
      {action && <ActionForm action={action} onClose={() => setAction(null)} />}
    </OpenActionContext>
  );
}
