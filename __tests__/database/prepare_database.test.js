import {prepareDatabase} from '../../src/database/prepare_database';
import {createTestServices} from '../../test/store';

const CREATE_TABLE =
  "CREATE TABLE samples (name TEXT); INSERT INTO samples VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE samples ADD COLUMN size INTEGER DEFAULT 1';

function createVersionOneDatabase() {
  const {database} = createTestServices();
  prepareDatabase(database, [CREATE_TABLE]);
  return database;
}

describe('prepareDatabase', () => {
  it('applies only the migrations that the database lacks', () => {
    const database = createVersionOneDatabase();

    prepareDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

    expect(database.getAllSync('SELECT * FROM samples')).toEqual([
      {name: 'first', size: 1},
    ]);
  });

  it('leaves the database unchanged when a migration fails halfway', () => {
    const database = createVersionOneDatabase();

    expect(() =>
      prepareDatabase(database, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`]),
    ).toThrow(/syntax error/);

    expect(database.getAllSync('SELECT * FROM samples')).toEqual([
      {name: 'first'},
    ]);
  });

  it('refuses a database from a newer release', () => {
    const database = createVersionOneDatabase();

    expect(() => prepareDatabase(database, [])).toThrow(
      expect.objectContaining({code: 'database_too_new'}),
    );
  });
});
