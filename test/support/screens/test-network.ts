import { randomBytes } from 'node:crypto';
import { act } from '@testing-library/react-native/pure';
import { createStore } from 'zustand/vanilla';
import { API_BASE_URL, MAILBOX_URL, PORTS } from '../../../dev/backend-addresses';

let activeNetwork = null;
const requestRejecters = [];

function sendRequest(request) {
  // A pooled socket can outlive the emulator's keep-alive period during a slow transform.
  request.headers.set('connection', 'close');
  return globalThis.nodeGlobals.fetch(request);
}

/** The global `fetch` of screen tests. The mailbox is the tester's, so it is never offline. */
export async function fetchThroughActiveNetwork(input, init) {
  const request = new Request(input, init);
  if (!activeNetwork || request.url.startsWith(MAILBOX_URL)) {
    return sendRequest(request);
  }
  try {
    return await new Promise((resolve, reject) => {
      requestRejecters.push(reject);
      activeNetwork.fetch(request).then(resolve, reject);
    });
  } catch (error) {
    // Firebase Authentication leaks a 30 s timer when `fetch` rejects. It reports an unreadable body
    // as the same network failure.
    if (new URL(request.url).port === String(PORTS.auth)) {
      return new Response('');
    }
    throw error;
  }
}

/** Fails the requests that are stalled or in flight, whose timeouts would outlast the test file. */
export function failPendingRequests() {
  for (const reject of requestRejecters.splice(0)) {
    reject(new TypeError('Network request failed'));
  }
}

/** One device's connection: the `network` port, and the transport of every request. */
export function createTestNetwork() {
  const store = createStore(() => ({ isOnline: true }));
  // A header value from the IPv6 documentation prefix keeps the per-address rate limits separate.
  const clientAddress = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
  const network = {
    ...store,
    /** The path of each request to the functions, in order. */
    apiPaths: [],
    /** Replace to delay, fail or answer a request. `send()` forwards it to the emulators. */
    intercept: (_request, send) => send(),
    setOnline: (isOnline) => {
      act(() => store.setState({ isOnline }));
    },
    /** Fails the requests to `endpoint` until the returned function is called. */
    cutOffEndpoint(endpoint) {
      const { intercept } = network;
      network.intercept = (request, send) =>
        request.url.endsWith(endpoint.path)
          ? Promise.reject(new TypeError('Network request failed'))
          : intercept(request, send);
      return () => {
        network.intercept = intercept;
      };
    },
    activate() {
      activeNetwork = network;
    },
    async fetch(request) {
      if (request.url.startsWith(API_BASE_URL)) {
        network.apiPaths.push(request.url.slice(API_BASE_URL.length));
        request.headers.set('x-forwarded-for', clientAddress);
      }
      if (!store.getState().isOnline) {
        throw new TypeError('Network request failed');
      }
      return network.intercept(request, () => sendRequest(request));
    },
  };
  return network;
}
