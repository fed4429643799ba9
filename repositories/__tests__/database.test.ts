import { createTestServices } from '@/dev/testing/createTestServices';

const insertFocus = (transaction, date) =>
  transaction.run("INSERT INTO DayFocus (date, text) VALUES (?, 'Rest')", [date]);
const selectFocusDates = (database) =>
  database.read((reader) => reader.getAll('SELECT date FROM DayFocus'));

async function insertFocusAndThrow(transaction) {
  await insertFocus(transaction, '2027-01-11');
  throw new Error('mutation failed');
}

describe('Database.write', () => {
  it('rolls back a mutation that throws', async () => {
    const { database } = await createTestServices();

    await expect(database.write(['focus'], insertFocusAndThrow)).rejects.toThrow('mutation failed');

    expect(await selectFocusDates(database)).toEqual([]);
  });

  it('isolates a write from the rollback of a concurrent write', async () => {
    const { database } = await createTestServices();

    await Promise.allSettled([
      database.write(['focus'], insertFocusAndThrow),
      database.write(['focus'], (transaction) => insertFocus(transaction, '2027-01-12')),
    ]);

    expect(await selectFocusDates(database)).toEqual([{ date: '2027-01-12' }]);
  });

  it('increments the revision of the listed groups only', async () => {
    const { database } = await createTestServices();

    await database.write(['focus'], (transaction) => insertFocus(transaction, '2027-01-11'));

    expect(database.revisions.getState()).toEqual({ focus: 1 });
  });

  it('keeps the revision when no row changed', async () => {
    const { database } = await createTestServices();

    await database.write(['focus'], (transaction) => transaction.run('DELETE FROM DayFocus'));

    expect(database.revisions.getState()).toEqual({});
  });

  it('keeps the revision when the commit fails', async () => {
    const { database, adapters } = await createTestServices();
    adapters.faults.failCommits();

    await expect(
      database.write(['focus'], (transaction) => insertFocus(transaction, '2027-01-11')),
    ).rejects.toThrow('disk is full');

    expect(database.revisions.getState()).toEqual({});
  });
});
