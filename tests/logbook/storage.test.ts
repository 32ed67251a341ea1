import { createHash } from 'node:crypto';

import { formatCsv } from '@/logbook/csv';
import { migrateDatabase, MIGRATIONS } from '@/logbook/migrations';
import { listEntryPage, listMonthCounts, PAGE_SIZE } from '@/logbook/readEntries';
import { removeEntry } from '@/logbook/writeEntries';

import { createEntry, createId, createReportPhone } from '../reports/reportPhone';
import { createMemoryDatabase } from '../support/memoryStorage';

describe('migrations', () => {
  const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
  const SECOND = 'ALTER TABLE notes ADD COLUMN rating INTEGER';

  test('only the missing ones run, and the rows stay', async () => {
    const database = await createMemoryDatabase();
    await migrateDatabase(database, [FIRST]);
    await migrateDatabase(database, [FIRST, SECOND]);

    expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([
      { text: 'kept', rating: null },
    ]);
  });

  test('a failed one changes nothing and can run again', async () => {
    const database = await createMemoryDatabase();
    await expect(migrateDatabase(database, [FIRST, `${SECOND}; NOT SQL`])).rejects.toThrow(
      'syntax error',
    );

    await expect(migrateDatabase(database, [FIRST, SECOND])).resolves.toBeUndefined();
  });

  test('a database from a newer app is refused', async () => {
    const database = await createMemoryDatabase();
    await migrateDatabase(database, [FIRST, SECOND]);

    await expect(migrateDatabase(database, [FIRST])).rejects.toThrow('version 2 exceeds');
  });

  test('released ones are unchanged', () => {
    const hashes = MIGRATIONS.map((text) =>
      createHash('sha256').update(text).digest('hex').slice(0, 12),
    );

    expect(hashes).toEqual(['3fcca2d7676c']);
  });
});

describe('entries', () => {
  test('pages neither skip nor repeat entries of the same time', async () => {
    const phone = createReportPhone();
    const ids = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => createId(index));
    await phone.addEntries(...ids.map((id) => createEntry({ id })));
    const firstPage = await listEntryPage(phone.createServices(), '2027-02', null);
    const secondPage = await listEntryPage(phone.createServices(), '2027-02', firstPage.at(-1)!);

    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(ids.toReversed());
  });

  test('an entry belongs to the month of the place where it was made', async () => {
    const phone = createReportPhone();
    await phone.addEntries(
      createEntry({ createdAt: '2027-02-01T03:00:00.000Z', utcOffsetMinutes: -480 }),
    );

    expect(await listMonthCounts(phone.createServices())).toEqual([
      { month: '2027-01', entryCount: 1 },
    ]);
  });

  test('month counts follow replacements and deletions', async () => {
    const phone = createReportPhone();
    await phone.addEntries(
      createEntry({ id: createId(1), createdAt: '2027-01-31T23:58:00.000Z' }),
      createEntry({ id: createId(1) }),
      createEntry({ id: createId(2) }),
      createEntry({ id: createId(2) }),
      createEntry({ id: createId(3) }),
    );
    await removeEntry(phone.createServices(), createId(3));

    expect(await listMonthCounts(phone.createServices())).toEqual([
      { month: '2027-02', entryCount: 2 },
    ]);
  });
});

describe('CSV', () => {
  const formatRow = (note: string | null) =>
    formatCsv([
      { ...createEntry({ note, utcOffsetMinutes: -480 }), placeName: 'Santa Cruz' },
    ]).split('\r\n')[1];

  test('a row holds the local time, the area, the descriptors and the weather', () => {
    expect(formatRow(null)).toBe(
      '"2027-02-20 05:42:17","2027-02-20T13:42:17.000Z","Santa Cruz",36.9532,-122.0271,' +
        '"chest","glassy","walled","few",,1.8,10,308,2,45,11,"clear","model","posted"',
    );
  });

  test.each(['=1+1', '+2 ft', '-ish', '@kai', '3-4', '1/2'])('the note %s stays text', (note) => {
    expect(formatRow(note)).toContain(`,"'${note}",`);
  });

  test('quotes, commas and emoji stay in one cell', () => {
    expect(formatRow('3 ft, "epic" 🤙')).toContain(',"3 ft, ""epic"" 🤙",');
  });
});
