import { DAY_MS } from '@freguesia/core/durations';
import { createShop, createUser } from '../support/factories';
import { createFailingRefund, createPayableShop } from '../support/operator-factories';
import { createCompletedOrder } from '../support/order-factories';
import { createPaidScenario, getBalances } from '../support/order-suite';
import { performAction, test } from './support/console-page';
import { expect } from './support/fixtures';
import { captureScreen } from './support/screens';

const TEXTS_BY_LOCALE = {
  en: {
    takeOver: 'Take over',
    takenOver: 'Olga Prado took this refund over',
    handBack: 'Hand back',
    deleteData: 'Delete my data',
    owedWithoutKey: /is owed R\$\s36,00 and has no payout key/,
    viewBusiness: 'View business',
    payAlone: 'Pay only this business',
    createBatch: 'Create payout batch',
    noPayee: 'has no payout details',
    markPaid: 'Mark as paid',
  },
  'pt-BR': {
    takeOver: 'Assumir',
    takenOver: 'Olga Prado assumiu este reembolso',
    handBack: 'Voltar ao automático',
    deleteData: 'Excluir meus dados',
    owedWithoutKey: /tem R\$\s36,00 a receber e está sem chave/,
    viewBusiness: 'Ver loja',
    payAlone: 'Pagar só esta loja',
    createBatch: 'Criar lote de repasse',
    noPayee: 'não tem dados de repasse',
    markPaid: 'Marcar como pago',
  },
};

for (const [locale, texts] of Object.entries(TEXTS_BY_LOCALE)) {
  test(`a refund is taken over and handed back, in ${locale}`, async ({ server, operator, openApp }) => {
    const { order, waitForRefunds } = await createPaidScenario(server);
    await createFailingRefund(server, operator, order);
    const page = await openApp(operator, `/operator/order/${order.id}`, { locale });

    await performAction(page, texts.takeOver);
    await expect(page.getByText(texts.takenOver)).toBeVisible();
    await captureScreen(page, `refund-taken-over-${locale}`);

    await performAction(page, texts.handBack);
    expect(await waitForRefunds()).toMatchObject([{ status: 'done' }]);
  });

  test(`an owner with no payout key is warned, leaves, and is still paid, in ${locale}`, async ({
    server,
    operator,
    openApp,
  }) => {
    const shop = await createShop(server);
    await createCompletedOrder(server, await createUser(server), shop);
    await server.advanceClock(7 * DAY_MS);
    const ownerPage = await openApp(shop.owner, '/profile', { locale });
    await ownerPage.getByRole('button', { name: texts.deleteData }).click();
    const dialog = ownerPage.getByRole('dialog');
    await expect(dialog).toContainText(texts.owedWithoutKey);
    await captureScreen(ownerPage, `profile-delete-owner-${locale}`);
    await dialog.getByRole('button', { name: texts.deleteData }).click();
    await expect(ownerPage).toHaveURL(/sign-in/);

    const page = await openApp(operator, '/operator', { locale });
    const viewButton = page.getByRole('button', { name: texts.viewBusiness });
    await viewButton.scrollIntoViewIfNeeded();
    await captureScreen(page, `console-closed-business-${locale}`);
    await viewButton.click();
    await page.getByRole('button', { name: texts.payAlone }).click();
    const sheet = page.getByRole('dialog', { name: texts.createBatch });
    await sheet.getByRole('textbox').fill('Bank transfer agreed by phone');
    await sheet.getByRole('button', { name: texts.createBatch }).click();
    await expect(page.getByText(texts.noPayee)).toBeVisible();
    await captureScreen(page, `batch-no-payee-${locale}`);
    await performAction(page, texts.markPaid, 'TED 123');

    expect(await getBalances(server, shop)).toMatchObject({ merchant_owed: 0, paid_out: 3600 });
  });
}

test('an owner with a payout key is told what will still be paid to it', async ({ server, openApp }) => {
  const shop = await createPayableShop(server);
  await createCompletedOrder(server, await createUser(server), shop);
  const page = await openApp(shop.owner, '/profile');

  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('dialog')).toContainText(/R\$\s36,00, which still goes to its payout key/);
});
