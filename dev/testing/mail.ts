import {setTimeout as delay} from 'node:timers/promises';
import type {TestUser} from './seeding';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 200;

/** Returns the code in the user's newest mail, from the development mail sink. */
export async function waitForResetCode({api, email}: TestUser) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const [mail] = await api<{body: string}[]>({
      url: '/dev/mail',
      params: {to: email},
    });
    const code = mail?.body.match(/\d{8}/)?.[0];
    if (code) {
      return code;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No reset code was mailed to email=${email}.`);
}
