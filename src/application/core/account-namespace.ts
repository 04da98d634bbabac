/** Every storage key of an account starts with this prefix; account deletion removes them all. */
export function getAccountKeyPrefix(uid: string): string {
  return `accounts/${uid}/`;
}

/** Every file of an account is below this directory; account deletion removes it. */
export function getAccountDirectory(uid: string): string {
  return `accounts/${uid}`;
}
