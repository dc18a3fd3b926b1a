export const notifications = {
  title: 'Notifications',
  bell_one: 'Notifications, {{count}} unread',
  bell_other: 'Notifications, {{count}} unread',
  new: 'New',
  channelName: 'Orders',
  empty: {
    title: 'No notifications yet',
    message: 'Each step of your orders will show up here.',
  },
};
