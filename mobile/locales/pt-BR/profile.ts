import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  roleSwitch: 'Usar o Freguesia como',
  roles: {
    customer: 'Cliente',
    merchant: 'Lojista',
    operator: 'Operador',
  },
  account: 'Conta',
  details: 'Nome e celular',
  phoneChangeHint: 'Um número novo precisa ser confirmado outra vez.',
  addresses: 'Endereços',
  changePassword: 'Alterar senha',
  currentPassword: 'Senha atual',
  passwordHint: 'Seus outros aparelhos serão desconectados.',
  passwordChanged: 'Senha alterada',
  preferences: 'Preferências',
  city: 'Cidade',
  notifications: 'Notificações',
  notificationsHint: 'Avisos sobre seus pedidos',
  language: 'Idioma',
  privacy: 'Seus dados',
  download: 'Baixar meus dados',
  delete: 'Excluir meus dados',
  deleteTitle: 'Excluir sua conta e seus dados?',
  deleteMessage:
    'Você sai da conta agora e seus dados são apagados em até 30 dias. Os pedidos ficam guardados, sem identificar você, para fins fiscais. Não dá para desfazer.',
  deleteOwnerMessage: 'Sua loja será fechada na hora.',
  deleted: 'Seus dados serão apagados em até 30 dias',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage: 'Seu carrinho será removido deste aparelho.',
};
