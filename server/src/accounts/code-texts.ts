import { CODE_LIFETIME_MS } from '@freguesia/core/codes';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Language } from '@freguesia/core/languages';

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

const ACTIONS_BY_PURPOSE = {
  sign_in: { 'pt-BR': 'entrar', en: 'sign in' },
  verify_phone: { 'pt-BR': 'confirmar seu celular', en: 'verify your phone' },
  verify_email: { 'pt-BR': 'confirmar seu e-mail', en: 'verify your e-mail' },
  reset_password: { 'pt-BR': 'criar uma nova senha', en: 'reset your password' },
  confirm_identity: { 'pt-BR': 'alterar dados da sua conta', en: 'change your account details' },
} satisfies Record<string, Record<Language, string>>;

export type CodePurpose = keyof typeof ACTIONS_BY_PURPOSE;

export function formatCodeMessage(
  purpose: CodePurpose,
  language: Language,
  code: string,
): { subject: string; text: string } {
  const action = ACTIONS_BY_PURPOSE[purpose][language];
  return {
    'pt-BR': {
      subject: `Freguesia: código para ${action}`,
      text: `Freguesia: use o código ${code} para ${action}. Ele vale por ${LIFETIME_MINUTES} minutos. Não passe para ninguém.`,
    },
    en: {
      subject: `Freguesia: code to ${action}`,
      text: `Freguesia: use code ${code} to ${action}. It expires in ${LIFETIME_MINUTES} minutes. Never share it.`,
    },
  }[language];
}
