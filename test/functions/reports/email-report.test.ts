import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import { LIMITS } from '@/domain/limits';
import { createFakeTileSource } from '../../fakes/fake-tile-source';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { createSmtpError } from '../../support/functions/smtp-faults';
import { selectEverything } from '../../support/functions/test-links';
import { syncTestProject } from '../../support/functions/test-projects';
import { startTestServer } from '../../support/functions/test-server';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';
import { REPORT_SETTINGS } from '../../support/test-reports';

const RECIPIENT = 'solicitor@example.test';
const acceptRecipient = (callback) => callback();
const createAdapters = () => ({ tileSource: createFakeTileSource() });

let answerRecipient;
const server = await startTestServer({
  createAdapters,
  smtpOptions: { onRcptTo: (_address, _session, callback) => answerRecipient(callback) },
});
afterAll(() => server.stop());
beforeEach(() => {
  answerRecipient = acceptRecipient;
  server.sentMessages.length = 0;
  server.clock.offsetMs = 0;
});

function refuseRecipient(responseCode) {
  answerRecipient = (callback) => callback(createSmtpError(responseCode));
}

async function createSender(projectOptions = {}, testServer = server) {
  const client = await testServer.createSignedInClient();
  const content = await syncTestProject(client, {
    parcels: [await createTestParcel()],
    ...projectOptions,
  });
  const { project } = content;
  const selection = selectEverything(content);
  /** Resolves to `sent` or the error code. */
  async function sendReport(overrides) {
    const request = {
      requestId: randomUUID(),
      projectId: project.id,
      recipient: RECIPIENT,
      settings: REPORT_SETTINGS,
      selection,
    };
    const { body } = await client.callEndpoint(sendEmailReportEndpoint, {
      ...request,
      ...overrides,
    });
    return body.error?.code ?? 'sent';
  }
  async function sendReports(reportCount) {
    const results = [];
    while (results.length < reportCount) {
      results.push(await sendReport());
    }
    return results;
  }
  return { ...client.account, projectId: project.id, selection, sendReport, sendReports };
}

async function createSenderWithSmtpFault(smtpOptions) {
  const environment = { SMTP_TIMEOUT_MS: '3000' };
  const faultyServer = await startTestServer({ createAdapters, environment, smtpOptions });
  onTestFinished(() => faultyServer.stop());
  return createSender({}, faultyServer);
}

test('sends the report to one recipient, with replies going to the sender', async () => {
  const sender = await createSender({ notes: ['Hedge replanted'] });

  await sender.sendReport();

  expect(server.sentMessages).toMatchObject([
    {
      recipients: [RECIPIENT],
      replyTo: { text: sender.email },
      subject: 'Land report: Farm North',
      html: expect.stringMatching(
        /Not an official document.*10,000 m².*530000\.00.*Hedge replanted.*Crown copyright/s,
      ),
    },
  ]);
});

test('sends only the notes that are selected', async () => {
  const { selection, sendReport } = await createSender({
    notes: ['Hedge replanted', 'Asking price'],
  });
  const texts = Object.fromEntries(
    Object.entries(selection.texts).filter(([, text]) => text === 'Hedge replanted'),
  );

  await sendReport({ selection: { ...selection, texts } });

  expect(server.sentMessages[0].html).toContain('Hedge replanted');
  expect(server.sentMessages[0].html).not.toContain('Asking price');
});

test('attaches the plan images, the CSV and the KML', async () => {
  await (await createSender()).sendReport();

  const files = Object.fromEntries(
    server.sentMessages[0].attachments.map(({ filename, content }) => [filename, content]),
  );
  expect(Object.keys(files)).toEqual(['plan-0.png', 'Farm North.csv', 'Farm North.kml']);
  expect(await sharp(files['plan-0.png']).metadata()).toMatchObject({ format: 'png', width: 1100 });
  expect(parse(files['Farm North.csv'], { bom: true, columns: true })).toHaveLength(4);
});

test('writes the report in the chosen language', async () => {
  await (await createSender()).sendReport({ settings: { ...REPORT_SETTINGS, language: 'de' } });

  expect(server.sentMessages[0].html).toMatch(/<html lang="de">.*10\.000 m²/s);
});

test('keeps the project name as text in the headers and the HTML', async () => {
  await (await createSender({ name: '<b>Țară</b>\r\nBcc: other@example.test' })).sendReport();

  const [{ recipients, subject, html }] = server.sentMessages;
  expect(recipients).toEqual([RECIPIENT]);
  expect(subject).toBe('Land report: <b>Țară</b> Bcc: other@example.test');
  expect(html).not.toContain('<b>');
});

test.each([
  ['two recipients', { recipient: `${RECIPIENT}, other@example.test` }],
  ['HTML from the client', { html: '<p>Text</p>' }],
  ['an attachment from the client', { attachments: [] }],
])('refuses %s', async (_description, overrides) => {
  expect(await (await createSender()).sendReport(overrides)).toBe('invalid-request');
});

test('refuses the project of another account', async () => {
  const [owner, otherUser] = await Promise.all([createSender(), createSender()]);

  expect(await otherUser.sendReport({ projectId: owner.projectId })).toBe('not-found');
});

test('sends once for concurrent and later retries', async () => {
  const { sendReport } = await createSender();
  const request = { requestId: randomUUID() };

  await Promise.all([sendReport(request), sendReport(request)]);

  expect(await sendReport(request)).toBe('sent');
  expect(server.sentMessages).toHaveLength(1);
});

test('limits a free account to five reports a day', async () => {
  const { sendReport, sendReports } = await createSender();

  expect(await sendReports(6)).toEqual([...Array(5).fill('sent'), 'email-report-limit-reached']);
  server.clock.offsetMs = millisecondsInDay;
  expect(await sendReport()).toBe('sent');
});

test('limits a paid account to thirty reports a day', async () => {
  const { uid, sendReports } = await createSender();
  await grantTestPlan(server, uid);

  expect(await sendReports(31)).toEqual([...Array(30).fill('sent'), 'email-report-limit-reached']);
});

test.each([
  [550, 'mail-recipient-refused'],
  [451, 'mail-unavailable'],
])('reports the SMTP reply %i as %s and sends on a retry', async (responseCode, expectedCode) => {
  const { sendReport } = await createSender();
  const request = { requestId: randomUUID() };

  refuseRecipient(responseCode);
  expect(await sendReport(request)).toBe(expectedCode);
  answerRecipient = acceptRecipient;
  await sendReport(request);

  expect(server.sentMessages).toHaveLength(1);
});

test('does not count failed reports towards the limit', async () => {
  const { sendReport, sendReports } = await createSender();
  refuseRecipient(451);
  await sendReports(LIMITS.freeEmailReportsPerDay);

  answerRecipient = acceptRecipient;

  expect(await sendReport()).toBe('sent');
});

test('does not send again when the SMTP server took the message but never confirmed it', async () => {
  let messageCount = 0;
  const { sendReport } = await createSenderWithSmtpFault({
    onData: (stream) => stream.on('end', () => messageCount++).resume(),
  });
  const request = { requestId: randomUUID() };

  const results = [await sendReport(request), await sendReport(request)];

  expect(results).toEqual(['email-report-unconfirmed', 'email-report-unconfirmed']);
  expect(messageCount).toBe(1);
});

test.for([
  ['never greets', { onConnect: () => undefined }],
  [
    'finds the message too large',
    {
      onData: (stream, _session, callback) =>
        stream.on('end', () => callback(createSmtpError(552))).resume(),
    },
  ],
])('reports a failure when the SMTP server %s', async ([, smtpOptions]) => {
  const { sendReport } = await createSenderWithSmtpFault(smtpOptions);

  expect(await sendReport()).toBe('mail-unavailable');
});

test('refuses a project with more corners than an email can hold', async () => {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, 9000) });
  const parcels = ['1', '2', '3'].map((inspireId) => ({ ...parcel, inspireId }));

  expect(await (await createSender({ parcels })).sendReport()).toBe('report-too-large');
});
