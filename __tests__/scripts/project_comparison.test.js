import {compareProjectFiles} from '../../scripts/project_comparison.js';

const [ID_A, ID_B, ID_C, ID_D] = ['A', 'B', 'C', 'D'].map(digit =>
  digit.repeat(24),
);

function createFileMap(textsByPath) {
  return new Map(
    Object.entries(textsByPath).map(([path, text]) => [
      path,
      Buffer.from(text),
    ]),
  );
}

function compareTexts(actual, generated) {
  return compareProjectFiles({
    actualFiles: createFileMap(actual),
    generatedFiles: createFileMap(generated),
  });
}

it('reports an edited file', () => {
  expect(compareTexts({'Info.plist': 'a'}, {'Info.plist': 'b'})).toEqual([
    'Info.plist differs from the generated file',
  ]);
});

it('reports a missing file', () => {
  expect(compareTexts({}, {Podfile: ''})).toEqual(['Podfile is missing']);
});

it('reports an added file', () => {
  expect(compareTexts({'Extra.kt': ''}, {})).toEqual([
    'Extra.kt is not a generated file',
  ]);
});

it('ignores the values of Xcode object ids', () => {
  expect(
    compareTexts(
      {'a.pbxproj': `${ID_A} ${ID_B} ${ID_A}`},
      {'a.pbxproj': `${ID_C} ${ID_D} ${ID_C}`},
    ),
  ).toEqual([]);
});

it('reports an Xcode reference to a different object', () => {
  expect(
    compareTexts(
      {'a.pbxproj': `${ID_A} ${ID_B} ${ID_A}`},
      {'a.pbxproj': `${ID_C} ${ID_D} ${ID_D}`},
    ),
  ).toHaveLength(1);
});
