const MAX_NAME_LENGTH = 28;

/** Shortens a name inside a sentence, where clipping the line would cut off the words after it. */
export function truncateName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
