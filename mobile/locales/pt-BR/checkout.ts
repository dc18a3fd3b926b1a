import type { checkout as en } from '../en/checkout';

export const checkout: typeof en = {
  title: 'Finalizar pedido',
  paymentMethod: 'Como você quer pagar?',
  methodHints: { pix: 'Copia e cola no app do banco', card: 'Crédito ou débito' },
  pay: { pix: 'Pagar com PIX', card: 'Pagar com cartão' },
  retry: { pix: 'Gerar novo código PIX', card: 'Tentar de novo com cartão' },
  switchTo: { pix: 'Prefiro pagar com PIX', card: 'Prefiro pagar com cartão' },
  backToCart: 'Voltar ao carrinho',
  seeOrders: 'Ver meus pedidos',
  noReply:
    'Não conseguimos confirmar o pedido. Confira sua internet e tente de novo: você não vai pagar duas vezes.',
  timeLeft: 'Tempo para pagar',
  timeUp: {
    title: 'O tempo acabou',
    message: 'Não pague agora. Estamos conferindo se algum pagamento chegou a tempo.',
  },
  pix: {
    copy: 'Copiar código PIX',
    copied: 'Código copiado. Agora cole no app do seu banco.',
    copyFailed: 'Não deu para copiar. Selecione o código abaixo do QR Code e copie.',
    instructions: 'Cole em “Pix Copia e Cola” no app do seu banco. Esta tela atualiza sozinha.',
    scan: 'Ou escaneie o QR Code',
    qrCode: 'QR Code do PIX',
  },
  card: {
    open: 'Informar dados do cartão',
    instructions:
      'Os dados do cartão vão direto para o provedor de pagamento. Se você já pagou, esta tela atualiza sozinha.',
  },
  failures: {
    expired: { title: 'O prazo para pagar acabou', message: 'O pedido não foi enviado à loja.' },
    declined: { title: 'Seu cartão foi recusado', message: 'O banco do cartão não aprovou o pagamento.' },
    wrong_amount: {
      title: 'O valor pago não confere',
      message: 'Você pagou um valor diferente do total do pedido.',
    },
    replaced: {
      title: 'Este pedido foi substituído',
      message: 'Você começou outro pagamento no lugar dele.',
    },
  },
  declines: {
    insufficientFunds: 'O cartão não tem saldo ou limite suficiente.',
    expiredCard: 'O cartão está vencido.',
    incorrectDetails: 'Algum dado do cartão está incorreto.',
  },
  notCharged: 'Nada foi cobrado.',
  moneyReturned: 'Devolvemos tudo o que você pagou.',
};
