import type { OrderTexts } from './order-texts';

const PAYMENT_FAILURE_CAUSES = {
  expired: 'não foi pago a tempo',
  declined: 'teve o pagamento recusado',
  replaced: 'foi substituído por um novo',
  wrong_amount: 'foi pago com um valor diferente do total',
};

const REFUND_CAUSES = {
  late_payment: 'foi pago depois de encerrado',
  duplicate_payment: 'foi pago duas vezes',
  wrong_amount: 'foi pago com o valor errado',
  operator: 'foi analisado pelo nosso suporte',
};

export const portugueseOrderTexts: OrderTexts = {
  paid: ({ code, businessName }) => ({
    title: 'Pagamento confirmado',
    body: `O pedido ${code} foi enviado para ${businessName}.`,
  }),
  accepted: ({ code, businessName, scheduledTime, estimatedTime }) => ({
    title: 'Pedido aceito',
    body: scheduledTime
      ? `${businessName} confirmou o pedido ${code} para ${scheduledTime}.`
      : `${businessName} aceitou o pedido ${code}.${estimatedTime ? ` Previsão: ${estimatedTime}.` : ''}`,
  }),
  preparing: ({ code, businessName }) => ({
    title: 'Pedido em preparo',
    body: `${businessName} começou a preparar o pedido ${code}.`,
  }),
  ready: ({ code, businessName, mode }) =>
    mode === 'pickup'
      ? { title: 'Pronto para retirada', body: `O pedido ${code} já pode ser retirado em ${businessName}.` }
      : {
          title: 'Pedido pronto',
          body: `${businessName} terminou de preparar o pedido ${code}, que já vai sair para entrega.`,
        },
  out_for_delivery: ({ code, businessName }) => ({
    title: 'Saiu para entrega',
    body: `O pedido ${code}, de ${businessName}, está a caminho.`,
  }),
  delivered: ({ code, businessName }) => ({
    title: 'Pedido entregue',
    body: `O pedido ${code} foi entregue. Que tal avaliar ${businessName}?`,
  }),
  picked_up: ({ code, businessName }) => ({
    title: 'Pedido retirado',
    body: `O pedido ${code} foi retirado. Que tal avaliar ${businessName}?`,
  }),
  payment_failed: ({ code, paymentFailure }) => ({
    title: 'Pagamento não concluído',
    body: `O pedido ${code} ${PAYMENT_FAILURE_CAUSES[paymentFailure ?? 'expired']}.`,
  }),
  rejected: ({ code, businessName, rejectReason }) => ({
    title: 'Pedido recusado',
    body: rejectReason
      ? `${businessName} recusou o pedido ${code}. Você receberá todo o valor de volta. Motivo: ${rejectReason}`
      : `${businessName} não aceitou o pedido ${code} a tempo. Você receberá todo o valor de volta.`,
  }),
  cancelled: ({ code, businessName, rejectReason }) => ({
    title: 'Pedido cancelado',
    body: `O pedido ${code}, de ${businessName}, foi cancelado. Você receberá todo o valor de volta.${rejectReason ? ` Motivo: ${rejectReason}` : ''}`,
  }),
  item_removed: ({ code, businessName }, item, refund) => ({
    title: 'Faltou um item',
    body: `${businessName} tirou ${item} do pedido ${code}.${refund ? ` Você receberá ${refund} de volta.` : ''}`,
  }),
  refund: ({ code }, reason, amount) => ({
    title: 'Reembolso a caminho',
    body: `O pedido ${code} ${REFUND_CAUSES[reason]}. Você receberá ${amount} de volta.`,
  }),

  new_order: ({ code, businessName, total, scheduledTime }) => ({
    title: scheduledTime ? `Novo pedido para ${scheduledTime}` : 'Novo pedido',
    body: `${businessName} recebeu o pedido ${code} (${total}). Falta aceitar.`,
  }),
  order_cancelled: ({ code, businessName, rejectReason }) => ({
    title: 'Pedido cancelado',
    body: `O ${rejectReason ? 'suporte' : 'cliente'} cancelou o pedido ${code} em ${businessName}. Não precisa preparar.`,
  }),
  order_timed_out: ({ code, businessName }) => ({
    title: 'Pedido perdido',
    body: `O pedido ${code} não foi aceito a tempo em ${businessName}. O cliente será reembolsado.`,
  }),
  preparation_due: ({ code, businessName, scheduledTime }) => ({
    title: 'Hora de preparar',
    body: `O pedido ${code} está agendado para ${scheduledTime} em ${businessName}.`,
  }),
};
