/** A phone runs one instance of the app, so nothing else writes to its storage. */
export function subscribeToOtherTabs(
  _listener: (key: string | null, value: string | null) => void,
): void {}
