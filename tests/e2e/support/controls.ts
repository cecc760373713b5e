/** A string name must match exactly. scope is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function pressSheetButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name });
}
