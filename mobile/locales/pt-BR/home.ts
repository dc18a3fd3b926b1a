import type { home as en } from '../en/home';

export const home: typeof en = {
  city: 'Cidade',
  deliverTo: 'Entregar em',
  addAddress: 'Informar endereço',
  chooseAddress: 'Escolher endereço',
  search: 'Buscar lojas e produtos',
  categories: {
    all: 'Tudo',
    restaurant: 'Restaurantes',
    market: 'Mercados',
    pharmacy: 'Farmácias',
    shop: 'Lojas',
    services: 'Serviços',
    other: 'Outros',
  },
  businesses: 'Lojas',
  products: 'Produtos',
  seeOptions: 'Ver opções',
  sorts: {
    distance: 'Distância',
    rating: 'Avaliação',
  },
  sortLabels: {
    distance: 'Ordenar por distância',
    rating: 'Ordenar por avaliação',
  },
  origins: {
    address: 'Distâncias a partir do seu endereço',
    device: 'Distâncias a partir da sua localização',
    centre: 'Distâncias a partir do centro da cidade',
  },
  moreBusinesses: 'Ver mais lojas',
  emptyCity: {
    title: 'Ainda não há lojas nesta cidade.',
    message: 'Tente uma cidade vizinha. Tem um negócio? Abra sua loja pelo Perfil.',
    action: 'Trocar de cidade',
  },
  emptyCategory: {
    title: 'Ainda não há nada nesta categoria',
    action: 'Ver todas as lojas',
  },
  noResults: {
    title: 'Nada encontrado para “{{searchText}}”',
    message: 'Confira o que digitou ou tente outra palavra.',
    action: 'Limpar busca',
  },
  productsOffline: 'A busca de produtos precisa de conexão.',
};
