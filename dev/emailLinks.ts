import { listEmails } from './testData';

const DELIVERY_TIMEOUT_MS = 20_000;

/** Waits for an email to `address` with a link to `pathname`, and returns the link's path and query. */
export async function waitForEmailLink(address: string, pathname: string): Promise<string> {
  const linkPattern = new RegExp(`${pathname}\\?\\S+`);
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const emails = await listEmails(address);
    const link = emails.map(({ text }) => text.match(linkPattern)?.[0]).findLast(Boolean);
    if (link) return link;
  }
  throw new Error(`no email to ${address} has a link to ${pathname}`);
}
