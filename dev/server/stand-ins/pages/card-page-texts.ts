const english = {
  language: 'en',
  title: 'Pay by card',
  cardNumber: 'Card number',
  expiry: 'Expiry',
  pay: 'Pay',
  testCards: 'Test cards',
  testNotice: 'This page moves no real money. Pick a card to choose the result.',
  unknownCard: 'Use one of the test cards below.',
  returnToApp: 'Back to Freguesia',
  outcomes: {
    approved: 'Approved',
    card_declined: 'Declined',
    insufficient_funds: 'Insufficient funds',
    processing: 'Still processing',
  },
  statuses: {
    succeeded: 'This payment was approved.',
    failed: 'This payment was declined.',
    processing: 'This payment is being processed.',
  } as Record<string, string>,
  expired: 'This payment link has expired.',
};

const portuguese: CardPageTexts = {
  language: 'pt-BR',
  title: 'Pagar com cartão',
  cardNumber: 'Número do cartão',
  expiry: 'Validade',
  pay: 'Pagar',
  testCards: 'Cartões de teste',
  testNotice: 'Nada é cobrado nesta página. Escolha um cartão para definir o resultado.',
  unknownCard: 'Use um dos cartões de teste abaixo.',
  returnToApp: 'Voltar ao Freguesia',
  outcomes: {
    approved: 'Aprovado',
    card_declined: 'Recusado',
    insufficient_funds: 'Saldo insuficiente',
    processing: 'Em análise',
  },
  statuses: {
    succeeded: 'Este pagamento foi aprovado.',
    failed: 'Este pagamento foi recusado.',
    processing: 'Este pagamento está em análise.',
  },
  expired: 'Este link de pagamento expirou.',
};

export type CardPageTexts = typeof english;

export function getCardPageTexts(locale: string | undefined): CardPageTexts {
  return locale === 'pt' ? portuguese : english;
}
