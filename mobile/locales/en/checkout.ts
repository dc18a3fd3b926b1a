export const checkout = {
  title: 'Checkout',
  paymentMethod: 'How do you want to pay?',
  methodHints: { pix: 'Pay in your bank’s app', card: 'Credit or debit' },
  pay: { pix: 'Pay with PIX', card: 'Pay by card' },
  retry: { pix: 'Get a new PIX code', card: 'Try a card again' },
  switchTo: { pix: 'Pay with PIX instead', card: 'Pay by card instead' },
  backToCart: 'Back to cart',
  seeOrders: 'See my orders',
  noReply: 'We couldn’t confirm your order. Check your connection and try again: you won’t be charged twice.',
  timeLeft: 'Time left to pay',
  timeUp: {
    title: 'Time is up',
    message: 'Don’t pay now. We are checking whether a payment arrived in time.',
  },
  pix: {
    copy: 'Copy PIX code',
    copied: 'Code copied. Paste it in your bank’s app.',
    copyFailed: 'We couldn’t copy it. Select the code under the QR code and copy it.',
    instructions: 'Paste it under “Pix Copia e Cola” in your bank’s app. This screen updates by itself.',
    scan: 'Or scan the QR code',
    qrCode: 'PIX QR code',
  },
  card: {
    open: 'Enter card details',
    instructions:
      'Your card details go straight to the payment provider. If you have already paid, this screen updates by itself.',
  },
  failures: {
    expired: { title: 'The time to pay ran out', message: 'The order was not sent to the business.' },
    declined: { title: 'Your card was declined', message: 'The card’s bank didn’t approve the payment.' },
    wrong_amount: {
      title: 'The amount paid was different',
      message: 'The payment didn’t match the order’s total.',
    },
    replaced: { title: 'This order was replaced', message: 'You started another payment in its place.' },
  },
  declines: {
    insufficientFunds: 'The card has insufficient funds.',
    expiredCard: 'The card has expired.',
    incorrectDetails: 'Some of the card’s details are incorrect.',
  },
  notCharged: 'You were not charged.',
  moneyReturned: 'What you paid goes back to you in full.',
};
