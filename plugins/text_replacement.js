// Throws instead of leaving a generated file unchanged when an upgrade changes its template.
function replaceRequiredText(text, pattern, replacement) {
  if (!pattern.test(text)) {
    throw new Error(`The generated file does not match ${pattern}`);
  }
  return text.replace(pattern, replacement);
}

module.exports = {replaceRequiredText};
