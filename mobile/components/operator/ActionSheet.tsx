import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ConsoleAction } from './console-actions';

export interface ActionFormProps<Action> {
  action: Action;
  onClose: () => void;
}

interface ActionSheetProps extends ActionFormProps<ConsoleAction> {
  isDestructive?: boolean;
  /** Shown on the submit button. */
  amount?: string;
  children: ReactNode;
}

/** The frame of an action's form: what it applies to, what it will do, and the button that does it. */
export function ActionSheet({
  action,
  onClose,
  isDestructive,
  amount,
  children,
}: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dirty } = useFormikContext();
  const title = t(`operator.actions.${action.type}.label`);
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      hasUnsavedChanges={dirty}
      footer={<SubmitButton label={title} detail={amount} variant={isDestructive ? 'danger' : 'primary'} />}
    >
      <View className="gap-1 rounded-card bg-panel p-3">
        <Text variant="subheading">{action.subject}</Text>
        <Text variant="small" tone="body">
          {t(`operator.actions.${action.type}.effect`)}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}
