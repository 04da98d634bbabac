import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Starts the browser in `CHROMIUM_PATH`, or `chromium` on the PATH. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
