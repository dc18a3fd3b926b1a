export const legal = {
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  contact: 'Contact',
  operatedBy: 'Operated by',
  contactHint: 'For questions about your account or your data, get in touch:',
  sendEmail: 'Send an e-mail',
  noMailApp: 'This device has no mail app. Write to {{email}}.',
};
