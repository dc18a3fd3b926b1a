import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStore } from '@/hooks/useStore';
import { sessionStore } from '@/lib/session';
import { AuthScreen } from './AuthScreen';
import { EmailSignInForm } from './EmailSignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { endReason } = useStore(sessionStore);
  return (
    <AuthScreen title={t('auth.welcome')}>
      {endReason === 'expired' && <Notice message={t('errors.unauthenticated')} />}
      <EmailSignInForm />
      <Button variant="outline" label={t('auth.createAccount')} onPress={() => router.navigate('/sign-up')} />
    </AuthScreen>
  );
}
