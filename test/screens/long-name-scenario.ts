import { buildCartEntry } from '../e2e/support/ordering';
import { createStaffMember } from '../support/account-factories';
import { buildAddress, createAddress, createItem, createShop, createUser } from '../support/factories';
import { createOperator, reportProblem } from '../support/operator-factories';
import { createCompletedOrder, createPaidOrder } from '../support/order-factories';
import type { TestServer } from '../support/test-server';

const BUSINESS_NAME =
  'Restaurante, Churrascaria e Pizzaria Nossa Senhora da Conceição dos Irmãos Albuquerque';
const ITEM_NAME = 'Combo família com picanha maturada, arroz biro-biro, farofa de bacon e vinagrete da casa';
const PERSON_NAME = 'Maria Auxiliadora de Albuquerque Cavalcanti Figueiredo Vasconcelos';
const UNBROKEN_TEXT = 'Superultramegahiperpromoçãodeaniversáriodaloja';
const ADDRESS = {
  label: 'Casa de praia dos meus sogros',
  street: 'Avenida Presidente Juscelino Kubitschek de Oliveira',
  number: '12345',
  complement: 'Condomínio Jardim das Araucárias, bloco 12, ap. 1204',
  district: 'Cidade Industrial de Curitiba',
  reference: 'Depois do posto, portão verde ao lado da igreja',
};
const OPTION_GROUP = {
  name: 'Escolha os acompanhamentos que vão junto com o prato principal',
  min: 1,
  max: 2,
  choices: [
    { name: 'Mandioca frita na manteiga de garrafa com queijo coalho', extraCents: 12_000 },
    { name: UNBROKEN_TEXT, extraCents: 0 },
  ],
};

/** A shop, a customer and their orders, with very long names and large amounts. */
export async function createLongNameScenario(server: TestServer) {
  const shop = await createShop(
    server,
    { name: BUSINESS_NAME, address: buildAddress(ADDRESS), deliveryFeeCents: 12_000, minOrderCents: 100_000 },
    { name: ITEM_NAME, description: ITEM_NAME, priceCents: 123_000, optionGroups: [OPTION_GROUP] },
  );
  const { owner, business, section, item } = shop;
  await owner.api.patch(`/sections/${section.id}`, {
    name: 'Pratos para compartilhar no almoço de domingo em família',
  });
  await createItem(shop, { name: UNBROKEN_TEXT });
  await createStaffMember(server, shop, PERSON_NAME);
  await owner.api.post(`/businesses/${business.id}/coupons`, {
    code: 'ANIVERSARIODEQUARENTAANOS2030',
    amountOffCents: 100_000,
  });

  const customer = await createUser(server, {
    name: PERSON_NAME,
    email: 'maria.auxiliadora.albuquerque.cavalcanti@freguesia.test',
  });
  await customer.api.put(`/favorites/${business.id}`);
  const delivery = {
    mode: 'delivery',
    addressId: (await createAddress(customer, ADDRESS)).id,
    totalCents: 1_632_000,
    lines: [
      {
        itemId: item.id,
        qty: 12,
        unitCents: item.priceCents,
        choices: item.optionGroups[0].choices,
        note: UNBROKEN_TEXT,
      },
    ],
  };
  const completedOrder = await createCompletedOrder(server, customer, shop, delivery);
  await customer.api.post('/reviews', { orderId: completedOrder.id, stars: 4, comment: UNBROKEN_TEXT });
  await reportProblem(customer, completedOrder, UNBROKEN_TEXT);

  return {
    business,
    order: await createPaidOrder(server, customer, shop, delivery),
    devices: {
      longNameCustomer: {
        api: customer.api,
        storageEntries: [buildCartEntry(customer.user.id, business, [{ item, qty: 12 }])],
      },
      longNameOwner: owner,
      longNameOperator: await createOperator(server),
    },
  };
}
