import { describe, expect, it, onTestFinished } from 'vitest';
import { mailSettingsSchema } from '@freguesia/server/gateways/mail/mail-settings';
import { SmtpClient } from '@freguesia/server/gateways/mail/smtp-client';
import { KannelClient } from '@freguesia/server/gateways/sms/kannel-client';
import { smsSettingsSchema } from '@freguesia/server/gateways/sms/sms-settings';
import { startKannelServer } from '../../support/kannel-server';
import { startSmtpServer } from '../../support/smtp-server';

describe('SMTP client', () => {
  const message = { to: 'ana@example.com', subject: 'Seu código', text: 'Olá, o código é 123456.' };

  async function setUpMail(settings = {}, serverOptions = {}) {
    const { environment, messages, stop } = await startSmtpServer(serverOptions);
    onTestFinished(stop);
    return { messages, mail: new SmtpClient({ ...mailSettingsSchema.parse(environment), ...settings }) };
  }

  function rejectRecipients(responseCode: number) {
    const error = Object.assign(new Error(`Cannot deliver to ${message.to}`), { responseCode });
    return {
      onRcptTo: (_address: unknown, _session: unknown, callback: (error: Error) => void) => callback(error),
    };
  }

  it('delivers a message with its accents', async () => {
    const { mail, messages } = await setUpMail();
    await mail.send(message);
    expect(messages).toEqual([{ ...message, from: 'contato@freguesia.example' }]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { mail, messages } = await setUpMail();
    await mail.send({ ...message, subject: 'Pedido\r\nBcc: other@example.com' });
    expect(messages).toMatchObject([{ to: message.to, subject: 'Pedido Bcc: other@example.com' }]);
  });

  it('sends nothing when TLS is required and the server does not offer it', async () => {
    const { mail, messages } = await setUpMail({ tlsMode: 'starttls' });
    await expect(mail.send(message)).rejects.toMatchObject({ providerCode: 'ETLS' });
    expect(messages).toEqual([]);
  });

  it('reports a wrong password as unauthorized', async () => {
    const { mail } = await setUpMail({ password: 'wrong' });
    await expect(mail.send(message)).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it.each([
    [550, 'refused'],
    [451, 'unknown_outcome'],
  ])('reports reply %i as %s without quoting the recipient', async (responseCode, kind) => {
    const { mail } = await setUpMail({}, rejectRecipients(responseCode));
    const expectedMessage = `SMTP delivery failed: EENVELOPE (${responseCode})`;
    await expect(mail.send(message)).rejects.toMatchObject({ kind, message: expectedMessage });
  });
});

describe('Kannel client', () => {
  const to = '+5582991234567';

  async function setUpSms(settings = {}) {
    const { environment, messages, stop } = await startKannelServer();
    onTestFinished(stop);
    return { messages, sms: new KannelClient({ ...smsSettingsSchema.parse(environment), ...settings }) };
  }

  it.each([
    ['Seu código é 123456', 'Seu codigo e 123456'],
    ['Açaí d’Ana — nº 7, R$\u00a012,50…🍕', "Acai d'Ana - no 7, R$ 12,50..."],
  ])('sends %j as ASCII', async (text, expectedText) => {
    const { sms, messages } = await setUpSms();
    await sms.send({ to, text });
    expect(messages).toEqual([{ from: 'Freguesia', to, text: expectedText }]);
  });

  it('reports a wrong password as unauthorized', async () => {
    const { sms } = await setUpSms({ password: 'wrong' });
    await expect(sms.send({ to, text: 'Oi' })).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('reports a missing recipient as refused', async () => {
    const { sms } = await setUpSms();
    await expect(sms.send({ to: '', text: 'Oi' })).rejects.toMatchObject({ kind: 'refused' });
  });
});
