import { randomUUID } from 'node:crypto';
import { createCompany, createMember, createUser, runSql } from '../dev/testData';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

test('an admin approves an applicant by keyboard', async ({ openAs }) => {
  const { id, admin } = await createCompany();
  await createMember(id, { displayName: 'Jo Berg', status: 'pending' });
  const page = await openAs(admin, '/company-admin');

  await pressByKeyboard(page.getByRole('button', { name: 'Approve Jo Berg' }));
  await pressByKeyboard(page.getByRole('button', { name: 'Approve anyway' }));

  await expect(page.getByText('Jo Berg is now a member.')).toBeVisible();
});

test('the Admin switch keeps the keyboard focus while it saves', async ({ openAs }) => {
  const { id, admin } = await createCompany();
  await createMember(id, { displayName: 'Jo Berg' });
  const page = await openAs(admin, '/company-admin/members');
  const memberCard = page.getByRole('button', { name: 'Jo Berg', includeHidden: true });
  await pressByKeyboard(memberCard);
  const adminSwitch = page.getByRole('switch', { name: 'Admin' });
  await focusByKeyboard(adminSwitch);

  await page.keyboard.press('Space');

  await expect(memberCard).toContainText('Admin');
  await expect(adminSwitch).toBeFocused();
});

test('a user corrects their address by keyboard', async ({ openAs }) => {
  const user = await createUser();
  const email = `${randomUUID()}@example.com`;
  const page = await openAs(user, '/settings');
  await pressByKeyboard(page.getByRole('link', { name: 'Change email' }));

  await focusByKeyboard(page.getByRole('textbox', { name: 'Work email' }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(email);
  await focusByKeyboard(page.getByRole('textbox', { name: 'Your password' }));
  await page.keyboard.type(user.password);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('link', { name: email })).toBeVisible();
});

test('a user turns a notification off by keyboard', async ({ openAs }) => {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/settings/notifications');
  await pressByKeyboard(page.getByRole('radio', { name: 'Email' }));

  await focusByKeyboard(page.getByRole('switch', { name: 'Meetings' }));
  await page.keyboard.press('Space');

  await expect
    .poll(() =>
      runSql('SELECT category, channel FROM notification_opt_outs WHERE user_id = $1', [
        admin.userId,
      ]),
    )
    .toEqual([{ category: 'meetings', channel: 'email' }]);
});

test('a user reports a company by keyboard', async ({ openAs }) => {
  const [own, other] = await Promise.all([createCompany(), createCompany()]);
  const page = await openAs(own.admin, `/companies/${other.id}`);

  await pressByKeyboard(page.getByRole('button', { name: 'Options for this company' }));
  await pressByKeyboard(page.getByRole('button', { name: 'Report company' }));
  await pressByKeyboard(page.getByRole('radio', { name: 'Spam or a scam' }));
  await pressByKeyboard(page.getByRole('button', { name: 'Send report' }));

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});
