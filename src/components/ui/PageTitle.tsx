/** Only a browser has a page title. */
export function PageTitle(_props: { title: string }): null {
  return null;
}
