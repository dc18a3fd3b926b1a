import type { favorites as en } from '../en/favorites';

export const favorites: typeof en = {
  title: 'Favoritos',
  add: 'Adicionar {{name}} aos favoritos',
  remove: 'Remover {{name}} dos favoritos',
  lastOrder: 'Último pedido · {{day}}',
  empty: {
    title: 'Nenhum favorito ainda',
    message: 'Toque no coração para salvar suas lojas preferidas e pedir de novo em segundos.',
    action: 'Ver lojas',
  },
};
