import { escape } from 'es-toolkit';
import type { Email } from './mailer.ts';

interface EmailLink {
  label: string;
  url: string;
}

interface EmailContent {
  subject: string;
  paragraphs: string[];
  action: EmailLink;
  footerLink?: EmailLink;
}

/** Renders the text and HTML parts of an email. Every value is plain text and is escaped here. */
export function renderEmail({
  subject,
  paragraphs,
  action,
  footerLink,
}: EmailContent): Omit<Email, 'to'> {
  const links = footerLink ? [action, footerLink] : [action];
  const text = [...paragraphs, ...links.map(({ label, url }) => `${label}: ${url}`)].join('\n\n');
  const footerHtml = footerLink
    ? `<p style="margin-top:32px;font-size:13px"><a href="${escape(footerLink.url)}" style="color:#566275">${escape(footerLink.label)}</a></p>`
    : '';
  const html = `<div style="max-width:520px;margin:0 auto;padding:24px;font:16px/1.5 sans-serif;color:#334155">
<p style="font-weight:700;color:#4446cf">Firmkin</p>
<h1 style="font-size:22px;color:#0f172a">${escape(subject)}</h1>
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n')}
<p><a href="${escape(action.url)}" style="display:inline-block;padding:12px 20px;border-radius:10px;background:#4f51dd;color:#fff;font-weight:600;text-decoration:none">${escape(action.label)}</a></p>
${footerHtml}
</div>`;
  return { subject, text, html };
}
