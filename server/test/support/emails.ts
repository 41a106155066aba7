/** Returns the token in the first link of `email`. */
export function getEmailToken(email) {
  return email.text.match(/token=([\w-]+)/)[1];
}
