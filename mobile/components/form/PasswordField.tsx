import { LIMITS } from '@freguesia/core/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { Field, type FieldProps } from './Field';

export function PasswordField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color={colors.muted}
          accessibilityLabel={t(isVisible ? 'common.hideCharacters' : 'common.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  const hint = t('validation.minLength', { count: LIMITS.passwordMinLength });
  return <PasswordField autoComplete="new-password" hint={hint} {...props} />;
}
