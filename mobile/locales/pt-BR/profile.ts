import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  roleSwitch: 'Usar o Freguesia como',
  roles: {
    customer: 'Cliente',
    merchant: 'Lojista',
    operator: 'Operador',
  },
  account: 'Conta',
  changeName: 'Alterar nome',
  addEmail: 'Adicione um e-mail',
  notVerified: 'Não confirmado',
  addresses: 'Endereços',
  changePassword: 'Alterar senha',
  currentPassword: 'Senha atual',
  passwordHint: 'Seus outros aparelhos serão desconectados.',
  passwordChanged: 'Senha alterada',
  preferences: 'Preferências',
  city: 'Cidade',
  notifications: 'Notificações',
  notificationsHint: 'Avisos sobre seus pedidos',
  permission: {
    blocked: 'Bloqueadas',
    hint: 'Só os avisos urgentes, por SMS ou e-mail',
    device: 'Este aparelho bloqueia as notificações do Freguesia. Libere nas configurações.',
    browser: {
      blocked:
        'Este navegador bloqueia as notificações do Freguesia. Libere nas configurações do site, ao lado da barra de endereço.',
      unsupported: 'Este navegador não mostra notificações.',
    },
  },
  language: 'Idioma',
  privacy: 'Seus dados',
  download: 'Baixar meus dados',
  delete: 'Excluir meus dados',
  deleteTitle: 'Excluir sua conta e seus dados?',
  deleteMessage:
    'Você sai da conta agora e seus dados são apagados em até 30 dias. Os pedidos ficam guardados, sem identificar você, para fins fiscais. Não dá para desfazer.',
  deleteOwnerMessage: 'Sua loja fecha na hora, e os pedidos em aberto são cancelados e reembolsados.',
  deleteOwed: {
    payable:
      '{{name}} tem {{amount}} a receber. O valor ainda vai para a chave de repasse; confira se ela está certa.',
    missingKey:
      '{{name}} tem {{amount}} a receber e está sem chave de repasse. Cadastre uma antes, em Minha loja, ou você terá de pedir o valor ao suporte.',
    missingDetails:
      '{{name}} tem {{amount}} a receber e está com os dados cadastrais incompletos. Preencha antes, em Minha loja, ou você terá de pedir o valor ao suporte.',
  },
  deleted: 'Seus dados serão apagados em até 30 dias',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage: 'Seu carrinho será removido deste aparelho.',
};
