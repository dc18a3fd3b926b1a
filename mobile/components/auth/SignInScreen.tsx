import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCanSendSms } from '@/hooks/useConfig';
import { useStore } from '@/hooks/useStore';
import { sessionStore } from '@/lib/session';
import { AuthScreen } from './AuthScreen';
import { EmailSignInForm } from './EmailSignInForm';
import { PhoneCodeForm, PhoneNumberForm } from './PhoneSignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { endReason } = useStore(sessionStore);
  const canSendSms = useCanSendSms();
  const [step, setStep] = useState<'email' | 'phone' | 'code'>('email');
  const [phone, setPhone] = useState('');

  function showCodeStep(recipientPhone: string): void {
    setPhone(recipientPhone);
    setStep('code');
  }

  if (step === 'code') {
    return (
      <AuthScreen title={t('auth.code.title')}>
        <PhoneCodeForm phone={phone} onBack={() => setStep('phone')} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={t('auth.welcome')}>
      {endReason === 'expired' && <Notice message={t('errors.unauthenticated')} />}
      {canSendSms && (
        <SegmentedControl
          accessibilityLabel={t('auth.method')}
          options={[
            { value: 'email', label: t('auth.methods.email'), icon: Mail },
            { value: 'phone', label: t('auth.methods.phone'), icon: Smartphone },
          ]}
          value={step}
          onChange={setStep}
        />
      )}
      {/* As tall as the e-mail form, so that the sheet and its tabs stay in place on a switch. */}
      <View className="min-h-[336px] gap-4">
        {step === 'email' ? (
          <EmailSignInForm />
        ) : (
          <PhoneNumberForm initialPhone={phone} onSent={showCodeStep} />
        )}
        <Button
          variant="outline"
          label={t('auth.createAccount')}
          onPress={() => router.navigate('/sign-up')}
        />
      </View>
    </AuthScreen>
  );
}
