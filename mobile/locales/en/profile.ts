export const profile = {
  roleSwitch: 'Use Freguesia as',
  roles: {
    customer: 'Customer',
    merchant: 'Merchant',
    operator: 'Operator',
  },
  account: 'Account',
  changeName: 'Change name',
  addEmail: 'Add an e-mail',
  notVerified: 'Not verified',
  addresses: 'Addresses',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordHint: 'Your other devices will be signed out.',
  passwordChanged: 'Password changed',
  preferences: 'Preferences',
  city: 'City',
  notifications: 'Notifications',
  notificationsHint: 'Updates on your orders',
  permission: {
    blocked: 'Blocked',
    hint: 'Only urgent updates, by SMS or e-mail',
    device: 'This phone blocks Freguesia’s notifications. Allow them in settings.',
    browser: {
      blocked:
        'This browser blocks Freguesia’s notifications. Allow them in the site settings, beside the address bar.',
      unsupported: 'This browser cannot show notifications.',
    },
  },
  language: 'Language',
  privacy: 'Your data',
  download: 'Download my data',
  delete: 'Delete my data',
  deleteTitle: 'Delete your account and data?',
  deleteMessage:
    'You will be signed out now and your data will be erased within 30 days. Orders are kept, anonymised, for fiscal records. This cannot be undone.',
  deleteOwnerMessage: 'Your business closes at once, and its open orders are cancelled and refunded.',
  deleteOwed: {
    payable: '{{name}} is owed {{amount}}, which still goes to its payout key. Check the key first.',
    missingKey:
      '{{name}} is owed {{amount}} and has no payout key. Add one under My business first, or you will have to claim the money from support.',
    missingDetails:
      '{{name}} is owed {{amount}} and its legal details are incomplete. Fill them in under My business first, or you will have to claim the money from support.',
  },
  deleted: 'Your data will be erased within 30 days',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your cart will be removed from this device.',
};
