import type { Pool } from 'pg';

/** The application's tables, without PostGIS's own and the job queue's. */
export async function listTableNames(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query(`
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys' ORDER BY tablename`);
  return rows.map(({ tablename }) => tablename);
}
