import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { buildUpdate, buildWrite, findRecord } from '../support/builders.js';
import { PASSWORD } from '../support/testServer.js';
import { createEmptyDatabase, startServerProcess } from './serverProcess.js';

// The fixture is a dump of a deployed schema. If this test fails, fix the migration; never edit the fixture.
const FIXTURE_URL = new URL('fixtures/database-0004.sql', import.meta.url);

it('migrates a database from migration 0004, and keeps its account, records and field times', async () => {
  const { databaseUrl, pool } = await createEmptyDatabase();
  await pool.query(await readFile(FIXTURE_URL, 'utf8'));

  const server = await startServerProcess(databaseUrl);

  const credentials = { email: 'fixture@example.com', password: PASSWORD };
  const { token, user } = (await server.client.post('/auth/login').send(credentials).expect(200)).body;
  expect(user).toMatchObject({ cleanRunCount: 1, calendarLinked: true });

  const { records } = await server.pull(token, '1970-01-01T00:00:00Z');
  expect(records.filter((record) => record.deleted)).toHaveLength(2);
  expect(records.filter((record) => !record.deleted)).toHaveLength(12);
  expect(records.map((record) => record.fields)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Canon R6', value: 2199.5, purchaseDate: '2023-06-02' }),
      expect.objectContaining({ title: 'Alder St listing', lockboxCode: '4071' }),
      expect.objectContaining({ kind: 'missing', count: 1, totalCount: 4 }),
    ]),
  );

  const shoot = records.find((record) => record.fields.title === 'Alder St listing');
  const staleTime = new Date(Date.parse(shoot.updatedAt) - 1).toISOString();
  await server.push(token, {
    ...buildWrite(0, buildUpdate(shoot, { notes: 'Stale' })),
    updatedAt: staleTime,
  });
  expect(findRecord(await server.pull(token), shoot).fields.notes).toBe('Dog in the garage');
});
