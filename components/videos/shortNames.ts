export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

/** The first name, unless another of displayNames shares it. */
export function getShortName(displayName: string, displayNames: string[]): string {
  const firstName = getFirstName(displayName);
  const isShared = displayNames.filter((name) => getFirstName(name) === firstName).length > 1;
  return isShared ? displayName : firstName;
}
