import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { OpenActionContext, type ConsoleAction } from './console-actions';

interface ActionButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  action: ConsoleAction;
}

export function ActionButton({ action, ...props }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const openAction = use(OpenActionContext);
  if (!openAction) throw new Error('ActionButton must be rendered inside ActionHost.');
  return (
    <Button
      size="small"
      variant="outline"
      label={t(`operator.actions.${action.type}.label`)}
      onPress={() => openAction(action)}
      {...props}
    />
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
