export const SAMPLE_PASSWORD = 'freguesia123';

export const SAMPLE_LOGINS = {
  customer: {
    email: 'cliente@freguesia.test',
    name: 'Clara Andrade',
    description: 'customer with addresses and past orders',
  },
  merchant: { email: 'pizzaria@freguesia.test', name: 'Paulo Ferraz', description: 'owner of a pizzeria' },
  grocer: {
    email: 'mercado@freguesia.test',
    name: 'Marta Nogueira',
    description: 'owner of a market that counts stock',
  },
  staff: { email: 'equipe@freguesia.test', name: 'Edu Martins', description: 'staff at the pizzeria' },
  operator: {
    email: 'operador@freguesia.test',
    name: 'Olívia Prado',
    description: "the marketplace's operator",
  },
} as const;
