import { createMember } from '../support/apiClient';
import { submitSignIn } from '../support/authForms';
import { getButton } from '../support/controls';
import { expect, test } from '../support/editor';

test('a 401 in the editor returns to Welcome, hides the draft from the next member and syncs it for its owner', async ({
  page,
  stack,
  member,
  openEditor,
  t,
}) => {
  const editor = await openEditor();
  await page.route(`${stack.apiUrl}/designs/*-*`, route =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthenticated', message: 'the session has expired' },
    }),
  );
  await editor.tapButtons('Shapes', 'Heart');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  const otherMember = await createMember(stack);
  await submitSignIn(page, t, otherMember);
  await page.getByRole('tab', { name: 'My Designs' }).tap();
  await expect(page.getByText('No designs yet')).toBeVisible();
  await editor.expectSavedDocument().toMatchObject({ layers: [] });
  expect((await otherMember.get('/designs')).items).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('surimono-token'));
  await page.reload();
  await submitSignIn(page, t, member);
  await editor.expectSavedDocument().toMatchObject({ layers: [{ shape: 'heart' }] });
});
