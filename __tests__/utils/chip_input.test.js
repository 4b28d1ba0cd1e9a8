import {parseChipLabel, parseChipTime} from '../../src/utils/chip_input';

describe('parseChipTime', () => {
  it.each([
    ['2:05', 125],
    [' 02:05 ', 125],
    ['2:5', 125],
    ['2.05', 125],
    ['2,05', 125],
    ['2 05', 125],
    ['2 : 05', 125],
    ['125', 125],
    ['125s', 125],
    ['2m5s', 125],
    ['2m05', 125],
    ['2 Min 5 Sec', 125],
    ['2 minutes', 120],
    ['２：０５', 125],
    ['٢:٠٥', 125],
    ['२:०५', 125],
    ['0:00', 0],
    ['61:09', 3669],
    ['1:01:09', 3669],
    ['1h 1m 9s', 3669],
    ['1h30', 5400],
    ['2 hours, 5 minutes', 7500],
    ['2 min. 5 sec.', 125],
    ['2:05.5', 125],
    ['00:02:05,500', 125],
    ['1.01.09', 3669],
    ['(2:05)', 125],
    ['2:05.', 125],
    ['\u202A2:05\u202C', 125],
    ['2’05”', 125],
    ['2′05″', 125],
    ['45″', 45],
    ['2分5秒', 125],
    ['1小时2分钟', 3720],
    ['1시간 2분', 3720],
    ['2。05', 125],
    ['٢٫٠٥', 125],
  ])('reads "%s" as %i seconds', (text, expectedSeconds) => {
    expect(parseChipTime(text, null)).toBe(expectedSeconds);
  });

  it.each([
    '',
    'soon',
    '-5',
    '2:',
    '2:75',
    '1:75:00',
    '1:2:3:4',
    '2.5m',
    '5s2m',
  ])('rejects "%s"', text => {
    expect(() => parseChipTime(text, null)).toThrow(
      expect.objectContaining({code: 'time_invalid'}),
    );
  });

  it('rejects a time after the end and names the duration', () => {
    expect(() => parseChipTime('50:01', 3000)).toThrow(
      expect.objectContaining({code: 'time_too_late', params: {time: '50:00'}}),
    );
  });

  it('bounds the time when the duration is unknown', () => {
    expect(() => parseChipTime('9'.repeat(400), null)).toThrow(
      expect.objectContaining({code: 'time_too_late'}),
    );
  });
});

describe('parseChipLabel', () => {
  it('treats spaces as no label', () => {
    expect(parseChipLabel('  ')).toBe('');
  });

  it('puts pasted text on one line', () => {
    expect(parseChipLabel(' Gram\nSchmidt ')).toBe('Gram Schmidt');
  });

  it('rejects more than 60 characters', () => {
    expect(() => parseChipLabel('x'.repeat(61))).toThrow(
      expect.objectContaining({code: 'name_too_long'}),
    );
  });
});
