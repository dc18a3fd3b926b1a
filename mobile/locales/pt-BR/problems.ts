import type { problems as en } from '../en/problems';

export const problems: typeof en = {
  report: 'Relatar um problema',
  reported: 'Problema relatado',
  category: 'O que deu errado?',
  categories: {
    not_received: 'Pedido não chegou',
    wrong_items: 'Item errado ou faltando',
    poor_quality: 'Problema de qualidade',
    wrong_charge: 'Problema no pagamento',
    other: 'Outro motivo',
  },
  message: 'Conte o que aconteceu',
  messageHint: 'Só a nossa equipe de suporte lê. A resposta aparece neste pedido.',
  send: 'Enviar relato',
  sent: 'Relato enviado. Avisamos você assim que respondermos.',
  open: 'Em análise',
  answered: 'Respondido',
  answer: 'Resposta do suporte',
};
