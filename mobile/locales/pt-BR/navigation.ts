import type { navigation as en } from '../en/navigation';

export const navigation: typeof en = {
  home: 'Início',
  favorites: 'Favoritos',
  orders: 'Pedidos',
  cart: 'Carrinho',
  profile: 'Perfil',
  businesses: 'Suas lojas',
  openMenu: 'Abrir menu',
  closeMenu: 'Fechar menu',
  memberRoles: {
    owner: 'Responsável pela loja',
    staff: 'Equipe da loja',
  },
  merchant: {
    orders: 'Pedidos',
    catalog: 'Catálogo',
    business: 'Minha loja',
    reviews: 'Avaliações',
    payouts: 'Repasses',
    coupons: 'Cupons',
    staff: 'Equipe',
    profile: 'Perfil',
  },
  notFound: {
    title: 'Página não encontrada',
    message: 'O link pode estar incompleto ou desatualizado.',
    action: 'Ir para o início',
  },
};
