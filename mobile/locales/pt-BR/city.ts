import type { city as en } from '../en/city';

export const city: typeof en = {
  greeting: 'Olá, {{name}}!',
  change: 'Trocar de cidade',
  titleStart: 'Escolha sua',
  titleEnd: 'cidade',
  subtitle: 'Vamos mostrar as lojas perto de você.',
  detect: 'Usar minha localização',
  saving: 'Salvando sua cidade',
  search: 'Buscar cidade',
  name: 'Nome da cidade',
  searchHint: 'Digite o nome de qualquer cidade do Brasil.',
  noResults: 'Nenhuma cidade encontrada',
  noResultsHint: 'Confira o que digitou ou tente só uma parte do nome.',
  confirmTitle: 'Esta é a sua cidade?',
  confirm: 'Confirmar cidade',
  served: 'Já estão no Freguesia',
  businessCount_one: '{{count, number}} loja',
  businessCount_other: '{{count, number}} lojas',
  location: {
    denied: 'Não temos permissão para usar sua localização. Você pode usar a busca.',
    blocked: 'A localização está bloqueada para o Freguesia. Libere nas configurações ou use a busca.',
    unavailable: 'Não encontramos sua localização. Veja se ela está ativada ou use a busca.',
    openSettings: 'Abrir configurações',
  },
};
