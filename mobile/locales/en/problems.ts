export const problems = {
  report: 'Report a problem',
  reported: 'Problem reported',
  category: 'What went wrong?',
  categories: {
    not_received: 'Order didn’t arrive',
    wrong_items: 'Wrong or missing item',
    poor_quality: 'Poor quality',
    wrong_charge: 'Payment problem',
    other: 'Something else',
  },
  message: 'Tell us what happened',
  messageHint: 'Only our support team reads this. The answer appears on this order.',
  send: 'Send report',
  sent: 'Report sent. We will notify you when we answer.',
  open: 'Under review',
  answered: 'Answered',
  answer: 'Support’s answer',
};
