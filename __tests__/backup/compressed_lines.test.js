import {randomBytes} from 'node:crypto';
import {gzipSync, strToU8} from 'fflate';
import {
  compressLines,
  decompressLines,
} from '../../src/backup/compressed_lines';

const context = {yieldControl() {}};

// Poorly compressible text of 3-byte and 4-byte characters.
function createLongLine() {
  return Array.from(randomBytes(40000), byte =>
    String.fromCodePoint((byte % 2 ? 0x4e00 : 0x1f400) + byte),
  ).join('');
}

it('keeps lines and characters whole across decompression steps', async () => {
  const expectedLines = [createLongLine(), 'short', createLongLine()];
  const bytes = await compressLines(context, expectedLines);
  const lines = [];

  await decompressLines(context, bytes, line => lines.push(line));

  expect(lines).toEqual(expectedLines);
});

it('yields between the lines of a large file', async () => {
  const bytes = await compressLines(context, [
    createLongLine(),
    createLongLine(),
  ]);
  const events = [];

  await decompressLines({yieldControl: () => events.push('yield')}, bytes, () =>
    events.push('line'),
  );

  expect(events.join(' ')).toMatch(/line( yield)+ line/);
});

it.each([
  ['not gzip', strToU8('Lecture notes')],
  ['truncated', gzipSync(strToU8(createLongLine())).slice(0, -100)],
])('rejects bytes that are %s as backup_damaged', async (_title, bytes) => {
  await expect(decompressLines(context, bytes, () => {})).rejects.toMatchObject(
    {code: 'backup_damaged'},
  );
});
