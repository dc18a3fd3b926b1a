import type { legal as en } from '../en/legal';

export const legal: typeof en = {
  terms: 'Termos de uso',
  privacy: 'Aviso de privacidade',
  contact: 'Contato',
  operatedBy: 'Operado por',
  contactHint: 'Para dúvidas sobre sua conta ou seus dados, fale com a gente:',
  sendEmail: 'Enviar e-mail',
  noMailApp: 'Este aparelho não tem app de e-mail. Escreva para {{email}}.',
};
