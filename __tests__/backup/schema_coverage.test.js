import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {
  addCompleteLibrary,
  createDevice,
  transferBackup,
} from '../../test/backup_devices';

// A new table or column belongs either in the snapshot or in one of these lists.
const OMITTED_TABLES = [
  // A link that waits for its import stays on the device that received it.
  'pending_imports',
];
const OMITTED_COLUMNS = [
  // The key of this device's cached page images.
  'pages.revision',
];

function listSchemaColumns({database}) {
  return database
    .getAllSync(
      `SELECT tables.name AS table_name, columns.name AS column_name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table'`,
    )
    .filter(row => !OMITTED_TABLES.includes(row.table_name))
    .map(row => `${row.table_name}.${row.column_name}`);
}

function listInsertedColumns(sql) {
  const [, tableName, columnList] = sql.match(/INTO (\w+) \((.+?)\)/s) ?? [];
  return columnList?.match(/\w+/g).map(name => `${tableName}.${name}`) ?? [];
}

it('restores every column that is not listed as omitted', async () => {
  const cloud = createFakeCloud();
  const source = await createDevice(cloud);
  const target = await createDevice(cloud);
  await addCompleteLibrary(source);
  const runSync = jest.spyOn(target.database, 'runSync');

  await transferBackup(source, target);

  const restoredColumns = runSync.mock.calls.flatMap(([sql]) =>
    listInsertedColumns(sql),
  );
  expect(
    listSchemaColumns(target).filter(name => !restoredColumns.includes(name)),
  ).toEqual(OMITTED_COLUMNS);
});
