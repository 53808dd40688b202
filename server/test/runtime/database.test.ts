import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { seedProducts } from '../../dev/seedProducts.js';
import { deleteExpiredRows } from '../../src/cleanup.js';
import { closeDatabase, createDatabase } from '../../src/database/client.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { sessions } from '../../src/modules/auth/tables.js';
import { catalogueChanges } from '../../src/modules/catalogue/tables.js';
import { users } from '../../src/modules/users/tables.js';
import { createUser } from '../support/clients.js';
import { database, databaseUrl } from '../support/database.js';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';

describe('migrateDatabase', () => {
  it('succeeds when two instances start together', async () => {
    const emptyDatabaseUrl = await createTemporaryDatabase();
    const emptyDatabase = createDatabase(emptyDatabaseUrl, 2);
    onTestFinished(async () => {
      await closeDatabase(emptyDatabase);
      await dropDatabase(emptyDatabaseUrl);
    });

    await Promise.all([migrateDatabase(emptyDatabase), migrateDatabase(emptyDatabase)]);

    expect(await emptyDatabase.$count(users)).toBe(0);
  });
});

describe('createDatabase', () => {
  it('replaces a connection that PostgreSQL has closed', async () => {
    const otherDatabase = createDatabase(databaseUrl, 1);
    onTestFinished(() => closeDatabase(otherDatabase));
    const { rows } = await otherDatabase.execute(sql`select pg_backend_pid() as pid`);
    await database.execute(sql`select pg_terminate_backend(${rows[0]?.pid})`);
    await vi.waitUntil(() => otherDatabase.$client.totalCount === 0, TEST_TIMEOUT_MS);

    expect((await otherDatabase.execute(sql`select 1`)).rowCount).toBe(1);
  });
});

describe('deleteExpiredRows', () => {
  it('deletes only the expired sessions', async () => {
    const [activeUser, inactiveUser] = await Promise.all([createUser(), createUser()]);
    await createSession(database, activeUser.id, new Date());
    await createSession(database, inactiveUser.id, new Date(0));

    await deleteExpiredRows(database, new Date());

    expect(await database.select().from(sessions)).toMatchObject([{ userId: activeUser.id }]);
  });
});

describe('seedProducts', () => {
  it('changes nothing when rerun', async () => {
    await seedProducts(database);
    const changes = await database.select().from(catalogueChanges);

    await seedProducts(database);

    expect(await database.select().from(catalogueChanges)).toEqual(changes);
  });
});
