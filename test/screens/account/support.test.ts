import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { act, screen, waitFor } from '@testing-library/react-native';
import { sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { readMailbox } from '../../../dev/read-mailbox';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { enterText, pressButton } from '../../support/screens/user-actions';

const QUESTION = 'Corner 3 is in the river';

async function openSupport() {
  const { device, services } = await renderApp({ url: '/support', prepare: signInTestUser });
  return { device, ...services.session.getState().account };
}

async function sendQuestion() {
  await enterText('Message', QUESTION);
  await pressButton('Send');
}

async function countNotifications(email) {
  const messages = await readMailbox(process.env.SUPPORT_EMAIL);
  return messages.filter(({ subject }) => subject.includes(email)).length;
}

function replyAsOperator(uid, text) {
  return promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'scripts/support.ts',
    'reply',
    uid,
    text,
  ]);
}

test('delivers a message that was written offline once after a restart', async () => {
  const { device, email } = await openSupport();
  device.network.setOnline(false);
  await sendQuestion();
  await screen.findByText('Queued');

  await renderApp({ device, url: '/support' });
  await screen.findByText('Queued');
  device.network.setOnline(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await act(() => countNotifications(email))).toBe(1);
});

test('shows a message once when its response was lost', async () => {
  const { device } = await openSupport();
  device.network.intercept = async (request, send) => {
    const response = await send();
    if (request.url.endsWith(sendChatMessageEndpoint.path)) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  await sendQuestion();

  await screen.findByText('Sent');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test("marks the operator's reply as unread until the thread is opened", async () => {
  const { device, uid } = await openSupport();
  await sendQuestion();
  await screen.findByText('Sent');
  await pressButton('Back');
  await act(() => replyAsOperator(uid, 'We will check'));

  await renderApp({ device, url: '/settings' });
  await pressButton('1 new reply');
  await screen.findByText('We will check');
  await pressButton('Back');

  await screen.findByRole('button', { name: 'Support' });
  await waitFor(() => expect(screen.queryByText('1 new reply')).not.toBeOnTheScreen());
});

test('keeps unsent text through a restart', async () => {
  const { device } = await openSupport();
  await enterText('Message', QUESTION);

  await renderApp({ device, url: '/support' });

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('names the limit for a message that is too long', async () => {
  await openSupport();

  await enterText('Message', 'x'.repeat(2001));

  expect(await screen.findByText('Too long. The limit is 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
