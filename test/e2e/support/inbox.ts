import {expect} from '@playwright/test';

import {getInboxUrl} from './addresses';

type ReceivedMail = {text: string};

/** Returns the newest mail to `address` once the SMTP sink has one. */
export async function waitForMail(address: string): Promise<ReceivedMail> {
  const url = `${getInboxUrl()}/messages?to=${encodeURIComponent(address)}`;
  const listMessages = async (): Promise<ReceivedMail[]> =>
    (await fetch(url)).json();

  await expect.poll(listMessages).not.toEqual([]);
  return (await listMessages()).at(-1)!;
}
