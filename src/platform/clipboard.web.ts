/** Rejects outside a secure context, where `navigator.clipboard` is undefined. */
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
