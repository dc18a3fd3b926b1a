import type { validation as en } from '../en/validation';

export const validation: typeof en = {
  checkFields: 'Confira os campos destacados.',
  invalid: 'Confira este valor.',
  email: 'Digite um e-mail válido.',
  number: 'Digite um número, sem separador de milhar.',
  integer: 'Digite um número inteiro.',
  money: 'Digite o valor com os centavos, como 12,50 ou 1.250,00.',
  minLength: 'Use pelo menos {{count}} caracteres.',
  maxLength: 'Use no máximo {{count}} caracteres.',
  minItems: 'Inclua pelo menos {{count}}.',
  maxItems: 'Inclua no máximo {{count}}.',
  minInclusive: 'O mínimo é {{limit}}.',
  maxInclusive: 'O máximo é {{limit}}.',
  minExclusive: 'Precisa ser maior que {{limit}}.',
  maxExclusive: 'Precisa ser menor que {{limit}}.',
  rules: {
    required: 'Preencha este campo.',
    phone: 'Digite um telefone válido, com DDD.',
    mobilePhone: 'Informe um celular. Telefone fixo não recebe SMS.',
    code: 'Digite os 6 números do código.',
    postalCode: 'Digite os 8 dígitos do CEP.',
    taxId: 'Digite um CPF ou CNPJ válido.',
    duplicate: 'Remova o valor repetido.',
    text: 'Remova os caracteres não aceitos.',
    year: 'Confira o ano.',
  },
};
