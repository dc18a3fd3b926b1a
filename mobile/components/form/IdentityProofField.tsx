import type { IdentityProof } from '@freguesia/core/api/accounts';
import type { User } from '@freguesia/core/api/users';
import { formatPhone } from '@freguesia/core/phone';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { useUser } from '@/hooks/useUser';
import { requestIdentityCode } from '@/lib/account';
import { showErrorToast } from '@/lib/toast';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';

/** Picks the form value that `IdentityProofField` asked `user` for. */
export function getIdentityProof(user: User, { password, code }: Required<IdentityProof>): IdentityProof {
  return user.hasPassword ? { password } : { code };
}

/** Guards a sensitive change. Binds `password`, or `code` for an account that signs in by phone. */
export function IdentityProofField(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { error } = useFormField<string>('code');
  const codeRequest = useMutation({ mutationFn: requestIdentityCode, onError: showErrorToast });
  if (user.hasPassword) {
    return (
      <PasswordField
        name="password"
        label={t('auth.password')}
        hint={t('auth.identity.passwordHint')}
        submitOnEnter
      />
    );
  }
  return (
    <View className="gap-2">
      <Text variant="label">{t('auth.identity.codeHint', { phone: formatPhone(user.phone) })}</Text>
      {codeRequest.isSuccess ? (
        <>
          <CodeField name="code" />
          <ResendCodeButton onResend={requestIdentityCode} />
        </>
      ) : (
        <>
          <Button
            variant="outline"
            size="small"
            label={t('auth.identity.requestCode')}
            loading={codeRequest.isPending}
            onPress={() => codeRequest.mutate()}
          />
          <FieldError message={error} />
        </>
      )}
    </View>
  );
}
