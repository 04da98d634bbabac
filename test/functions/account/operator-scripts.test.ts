import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { readEntitlement } from '../../../functions/src/billing/entitlements';
import { appendMessage, listMessages } from '../../../functions/src/chat/support-threads';
import { createOperatorContext } from '../../../scripts/operator-context';

const context = createOperatorContext();

async function runScript(scriptName, ...scriptArguments) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    `scripts/${scriptName}.ts`,
    ...scriptArguments,
  ]);
  return stdout;
}

function createUser() {
  return context.auth.createUser({ email: `${randomUUID()}@example.test`, emailVerified: true });
}

async function createThread(body = 'Corner 3 is in the river') {
  const { uid, email } = await createUser();
  await appendMessage(
    context,
    { uid, email, language: 'en' },
    { id: randomUUID(), body, fromSupport: false },
  );
  return uid;
}

describe('grant-plan', () => {
  test('grants the paid plan for the given number of days', async () => {
    const { uid, email } = await createUser();

    await runScript('grant-plan', email, '14');

    const { plan, planExpiresAt } = await readEntitlement(context, uid);
    expect(plan).toBe('pro');
    expect((planExpiresAt - Date.now()) / millisecondsInDay).toBeCloseTo(14, 1);
  });

  test('fails for an address without an account', async () => {
    await expect(runScript('grant-plan', 'nobody@example.test', '14')).rejects.toThrow(
      'no account has email=nobody@example.test',
    );
  });
});

describe('support', () => {
  test('lists an open thread', async () => {
    const uid = await createThread();

    expect(await runScript('support', 'list')).toContain(uid);
  });

  test('stores a reply', async () => {
    const uid = await createThread();

    await runScript('support', 'reply', uid, 'We will check');

    expect(await listMessages(context, uid, { cursor: 1, maxCount: 10 })).toMatchObject([
      { body: 'We will check', fromSupport: true },
    ]);
  });

  test("prints a user's text without its control characters", async () => {
    const uid = await createThread('Hello\u001b[2J');

    expect(await runScript('support', 'show', uid)).toContain('Hello [2J');
  });
});
