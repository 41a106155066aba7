export function focusContent(): void {
  // Covered screens stay in the page, without a size.
  const main = Array.from(document.querySelectorAll('main')).find(
    ({ offsetWidth }) => offsetWidth > 0,
  );
  main?.setAttribute('tabindex', '-1');
  main?.focus();
}
