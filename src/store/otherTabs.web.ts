/** Reports each key that another tab writes, so that this tab does not overwrite it with old state. */
export function subscribeToOtherTabs(
  listener: (key: string | null, value: string | null) => void,
): void {
  window.addEventListener('storage', (event) => listener(event.key, event.newValue));
}
