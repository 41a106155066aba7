import { runSql } from '../testData';

/** Matches the start of the name, which `--long-text` extends. */
export function getProfilePath(companyName: string): () => Promise<string> {
  return async () => {
    const [company] = await runSql<{ id: string }>(
      'SELECT id FROM companies WHERE starts_with(name, $1)',
      [companyName],
    );
    return `/companies/${company?.id}`;
  };
}
