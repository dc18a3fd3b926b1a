import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  title: 'Notificações',
  bell_one: 'Notificações, {{count}} não lida',
  bell_other: 'Notificações, {{count}} não lidas',
  new: 'Nova',
  channelName: 'Pedidos',
  empty: {
    title: 'Nenhuma notificação ainda',
    message: 'Cada etapa dos seus pedidos vai aparecer aqui.',
  },
};
