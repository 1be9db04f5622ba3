/** Returns the form for a visitor without a valid invite. Offline, no resident can be asked. */
export function getVisitorFormPath(isOnline: boolean) {
  return isOnline ? "/entry-requests/new" : "/manual-entries/new";
}
