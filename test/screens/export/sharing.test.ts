import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { publishLinkEndpoint, sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import { readMailbox } from '../../../dev/read-mailbox';
import { createTestEmail } from '../../support/screens/sign-in';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import { openProjectAction } from './open-project-action';

/** The next request to `endpoint` reaches the server, but its response is lost. */
function dropNextResponse({ network }, endpoint) {
  network.intercept = async (request, send) => {
    const response = await send();
    if (!request.url.endsWith(endpoint.path)) {
      return response;
    }
    network.intercept = (_request, sendNext) => sendNext();
    throw new TypeError('Network request failed');
  };
}

async function openPreview(actionName, plan) {
  const app = await openProjectAction(actionName, plan);
  await screen.findByText(/What will be/);
  await screen.findByText('Total area');
  return app;
}

async function copyLink({ clipboard }) {
  await pressButton('Copy');
  await screen.findByText('Copied');
  return clipboard.text;
}

async function selectNote(text) {
  await pressButton('0 of 1 selected');
  await pressControl('checkbox', text);
  await pressButton('Close');
  await waitFor(() => expect(screen.queryAllByRole('checkbox').length).toBe(0));
}

async function fetchPage(url) {
  return act(async () => (await fetch(url)).text());
}

test('acceptance 9: the page of a revoked link reports that it is no longer available', async () => {
  const { device } = await openPreview('Share link', 'pro');
  await pressButton('Create link');
  const url = await copyLink(device);
  expect(await fetchPage(url)).toContain('10000002');

  await pressButton('Revoke link');
  await screen.findByText('Revoke this link?');
  await pressButton('Revoke link');
  await screen.findByText('Link revoked');
  await screen.findByText('Total area');

  expect(await fetchPage(url)).toContain('Link no longer available');
});

test('publishes the chosen photos, and no note until it is selected', async () => {
  const { device } = await openPreview('Share link', 'pro');
  fireEvent(await screen.findByLabelText('Include photos'), 'valueChange', true);

  await pressButton('Create link');

  const html = await fetchPage(await copyLink(device));
  expect(html).toContain('Photo 1');
  expect(html).not.toContain('Hedge replanted');
});

test('shows a link that was published although its response was lost', async () => {
  const { device } = await openPreview('Share link', 'pro');
  dropNextResponse(device, publishLinkEndpoint);

  await pressButton('Create link');

  expect(await screen.findByRole('button', { name: 'Revoke link' })).toBeOnTheScreen();
});

test('returns from a second link to the list on the system back action', async () => {
  await openPreview('Share link', 'pro');
  await pressButton('Create link');
  await pressButton('Create another link');
  await screen.findByText('Total area');

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Revoke link' })).toBeOnTheScreen();
});

test('leads a free user through the Paywall to the link', async () => {
  await openPreview('Share link', 'free');

  await pressButton('Create link');
  await pressButton('Subscribe');

  expect(await screen.findByRole('button', { name: 'Revoke link' })).toBeOnTheScreen();
});

test('explains that links need a connection', async () => {
  const { device } = await openPreview('Share link', 'pro');

  act(() => device.network.setOnline(false));

  expect(await screen.findByText(/Connect to create or revoke links/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

test('asks for a valid recipient of the email report', async () => {
  await openPreview('Email report', 'free');
  await enterText('Recipient’s email address', 'solicitor');

  await pressButton('Send report');

  expect(await screen.findByText(/Enter one email address/)).toBeOnTheScreen();
});

test('sends one email when the user retries after a lost response', async () => {
  const recipient = createTestEmail();
  const { device } = await openPreview('Email report', 'free');
  dropNextResponse(device, sendEmailReportEndpoint);
  await enterText('Recipient’s email address', recipient);
  await pressButton('Send report');
  await screen.findByText(/No connection/);

  await pressButton('Send report');

  expect(await screen.findByText(`Report sent to ${recipient}`)).toBeOnTheScreen();
  expect(await act(() => readMailbox(recipient))).toMatchObject([
    { subject: 'Land report: Farm North' },
  ]);
});

test('publishes a selected note', async () => {
  const { device } = await openPreview('Share link', 'pro');
  await selectNote('Hedge replanted');

  await pressButton('Create link');

  expect(await fetchPage(await copyLink(device))).toContain('Hedge replanted');
});

test('selects no note for an email by default', async () => {
  await openPreview('Email report', 'free');

  await pressButton('0 of 1 selected');

  expect(await screen.findByRole('checkbox', { name: 'Hedge replanted' })).not.toBeChecked();
});
