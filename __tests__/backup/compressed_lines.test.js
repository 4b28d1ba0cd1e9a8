import {createHash} from 'node:crypto';
import {strToU8} from 'fflate';
import {
  compressLines,
  decompressLines,
} from '../../src/backup/compressed_lines';

const context = {yieldControl() {}};

// Poorly compressible text of 3-byte and 4-byte characters.
function createLongLine(characterCount = 40000) {
  const bytes = createHash('shake128', {outputLength: characterCount}).digest();
  return Array.from(bytes, byte =>
    String.fromCodePoint((byte % 2 ? 0x4e00 : 0x1f400) + byte),
  ).join('');
}

function expectDamaged(bytes) {
  return expect(
    decompressLines(context, bytes, () => {}),
  ).rejects.toMatchObject({code: 'backup_damaged'});
}

it('keeps lines and characters whole across decompression steps', async () => {
  const expectedLines = [createLongLine(), 'short', createLongLine()];
  const bytes = await compressLines(context, expectedLines);
  const lines = [];

  await decompressLines(context, bytes, line => lines.push(line));

  expect(lines).toEqual(expectedLines);
});

it('keeps every line wherever a gzip member ends within a step', async () => {
  // Each added character moves the end of the first member by about 2 bytes, across offset 2,048.
  for (let characterCount = 955; characterCount < 1000; characterCount++) {
    const expectedLines = [
      createLongLine(characterCount).padEnd(70000),
      'last',
    ];
    const lines = [];

    await decompressLines(
      context,
      await compressLines(context, expectedLines),
      line => lines.push(line),
    );

    expect(lines).toEqual(expectedLines);
  }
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

it('rejects bytes that are not gzip', async () => {
  await expectDamaged(strToU8('Lecture notes'));
});

it('rejects a file that is truncated at any length', async () => {
  const bytes = await compressLines(context, [createLongLine(300)]);

  for (let length = 0; length < bytes.length; length++) {
    await expectDamaged(bytes.subarray(0, length));
  }
});
