import type { Page } from '@playwright/test';
import { runSql } from '../testData';

/** Has a word that is wider than a small phone's row. */
const FILLER = ' Hochleistungskreiselpumpengesellschaft und Partner';

/** Pads the demo data's names, titles and tags to the longest length that the API accepts. */
export async function lengthenStoredText(): Promise<void> {
  const padTags = (column: string): string =>
    `ARRAY(SELECT rpad(tag, 40, $1) FROM unnest(${column}) AS tag)`;
  const statements = [
    `UPDATE companies SET name = rpad(name, 80, $1), city = rpad(city, 80, $1), offerings = ${padTags('offerings')}, needs = ${padTags('needs')}`,
    'UPDATE company_tags SET label = rpad(label, 40, $1)',
    'UPDATE users SET display_name = rpad(display_name, 80, $1), title = rpad(title, 80, $1)',
    'UPDATE articles SET title = rpad(title, 150, $1)',
    'UPDATE links SET note = rpad(note, 300, $1)',
    'UPDATE messages SET meeting_place = rpad(meeting_place, 200, $1)',
    'UPDATE leads SET company_name = rpad(company_name, 80, $1)',
  ];
  for (const statement of statements) await runSql(statement, [FILLER]);
}

/** Approximates a font scale of 200%. Unlike a phone, it also scales text that limits its scaling. */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const sizes = Array.from(
      document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    )
      .filter((element) => !element.closest('[aria-hidden="true"], [role="tablist"]'))
      .map((element) => ({
        element,
        fontSize: parseFloat(getComputedStyle(element).fontSize),
        lineHeight: parseFloat(getComputedStyle(element).lineHeight),
      }));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `${fontSize * 2}px`;
      element.style.lineHeight = `${lineHeight * 2}px`;
    }
  });
}
