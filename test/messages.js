const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

// Flattens a locale file to [{key, pluralCategory, text}]. key has no plural suffix.
export function listMessages(sections) {
  return Object.entries(sections).flatMap(([section, messages]) =>
    Object.entries(messages).map(([name, text]) => ({
      key: `${section}.${name.replace(PLURAL_SUFFIX_PATTERN, '')}`,
      pluralCategory: PLURAL_SUFFIX_PATTERN.exec(name)?.[1],
      text,
    })),
  );
}
