const XCODE_OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

// Both arguments map a file path to its content, a Buffer. Returns one message per difference.
export function compareProjectFiles({actualFiles, generatedFiles}) {
  const differences = [];
  for (const [filePath, generatedContent] of generatedFiles) {
    if (!actualFiles.has(filePath)) {
      differences.push(`${filePath} is missing`);
    } else if (
      !isEquivalent(filePath, actualFiles.get(filePath), generatedContent)
    ) {
      differences.push(`${filePath} differs from the generated file`);
    }
  }
  for (const filePath of actualFiles.keys()) {
    if (!generatedFiles.has(filePath)) {
      differences.push(`${filePath} is not a generated file`);
    }
  }
  return differences;
}

function isEquivalent(filePath, actualContent, generatedContent) {
  return filePath.endsWith('.pbxproj')
    ? renumberXcodeObjects(actualContent) ===
        renumberXcodeObjects(generatedContent)
    : actualContent.equals(generatedContent);
}

// Object ids are random. Numbering them by first occurrence preserves every reference.
function renumberXcodeObjects(content) {
  const numbersById = new Map();
  return content.toString().replace(XCODE_OBJECT_ID_PATTERN, objectId => {
    if (!numbersById.has(objectId)) {
      numbersById.set(objectId, numbersById.size);
    }
    return `OBJECT_${numbersById.get(objectId)}`;
  });
}
