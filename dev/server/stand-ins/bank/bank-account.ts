/** The operator's account at the stand-in bank. */
export const BANK_ACCOUNT = {
  clientId: 'freguesia-dev',
  clientSecret: 'stand-in-bank-secret',
  pixKey: 'pix@freguesia.example',
  receiver: { name: 'Freguesia', city: 'São Paulo' },
};
