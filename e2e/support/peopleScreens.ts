/** Presses the visible buttons named `names`, in turn. A string must match exactly. */
export async function pressButtons(page, ...names) {
  for (const name of names) {
    await page.getByRole('button', {name, exact: true}).last().click();
  }
}

export async function openProfile(page, ...buttonNames) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButtons(page, ...buttonNames);
}

/** Presses the buttons that open the provider's page, and signs in there as `email`. */
export async function signInAtProvider(page, email, ...buttonNames) {
  const popupPromise = page.waitForEvent('popup');
  await pressButtons(page, ...buttonNames);
  const popup = await popupPromise;
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', {name: 'Continue'}).click();
}
