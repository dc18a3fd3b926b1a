import type { reviews as en } from '../en/reviews';

export const reviews: typeof en = {
  count_zero: 'Sem avaliações',
  count_one: '{{count}} avaliação',
  count_other: '{{count, number}} avaliações',
  formerCustomer: 'Cliente',
  you: 'Você',
  businessReply: 'Resposta da loja',
  empty: {
    title: 'Ainda não há avaliações',
    message: 'Os clientes podem avaliar depois de receber um pedido.',
  },
  form: {
    title: 'Avalie seu pedido',
    stars: 'Sua nota',
    comment: 'Comentário (opcional)',
    commentPlaceholder: 'Do que você gostou? O que pode melhorar?',
    privacy: 'Sua avaliação é pública e mostra só o seu primeiro nome.',
    submit: 'Enviar avaliação',
    sent: 'Avaliação enviada. Valeu!',
    verdicts: {
      none: 'Toque em uma estrela',
      awful: 'Péssimo',
      poor: 'Ruim',
      fair: 'Regular',
      good: 'Bom',
      excellent: 'Excelente',
    },
  },
  actions: {
    open: 'Opções da avaliação de {{name}}',
    title: 'Avaliação de {{name}}',
  },
  report: {
    action: 'Denunciar avaliação',
    hint: 'Nossa equipe vai analisar.',
    title: 'Qual é o problema?',
    submit: 'Enviar denúncia',
    sent: 'Denúncia enviada. Nossa equipe vai analisar.',
    reasons: {
      offensive: 'Ofensa ou discurso de ódio',
      spam: 'Spam ou propaganda',
      personal_data: 'Expõe dados pessoais',
      misleading: 'Falsa ou enganosa',
    },
  },
  block: {
    action: 'Bloquear {{name}}',
    hint: 'Você deixa de ver as avaliações desta pessoa. Ela não é avisada.',
    done: 'Você bloqueou {{name}}',
    manage: 'Pessoas bloqueadas',
    unblock: 'Desbloquear',
    unblockNamed: 'Desbloquear {{name}}',
    none: 'Você não bloqueou ninguém.',
  },
  merchant: {
    filters: {
      all: 'Todas',
      unanswered: 'Sem resposta',
    },
    replied: 'Respondida',
    reply: 'Responder',
    editReply: 'Editar resposta',
    replyField: 'Sua resposta',
    replyHint: 'Sua resposta fica visível para todos.',
    publish: 'Publicar',
    published: 'Resposta publicada',
    allAnswered: {
      title: 'Tudo em dia',
      message: 'Nenhuma avaliação está esperando resposta.',
    },
  },
};
