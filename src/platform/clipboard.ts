/** Only the web build copies text. A phone offers Copy in its share sheet. */
export function copyText(_text: string): Promise<void> {
  return Promise.reject(new Error('copyText is available only in the web build'));
}
