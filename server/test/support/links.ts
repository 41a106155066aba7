export async function listLinkStatuses(pool) {
  const { rows } = await pool.query('SELECT status FROM links ORDER BY created_at');
  return rows.map(({ status }) => status);
}
