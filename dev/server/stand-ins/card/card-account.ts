/** The operator's account at the stand-in card gateway. */
export const CARD_ACCOUNT = {
  merchantId: 'freguesia_dev',
  profileId: 'pro_freguesia_dev',
  apiKey: 'stand-in-card-api-key',
  webhookSecret: 'stand-in-card-webhook-secret',
};
