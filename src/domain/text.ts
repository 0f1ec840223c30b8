export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns one line of at most `maxLength` code points. */
export function buildExcerpt(text: string, maxLength = 140): string {
  const codePoints = Array.from(collapseWhitespace(text));
  if (codePoints.length <= maxLength) {
    return codePoints.join('');
  }
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns the first letters of the first and the last word. */
export function getInitials(displayName: string): string {
  const letters = displayName.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const outerLetters = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return outerLetters.join('').toUpperCase();
}

/** Joins the non-empty parts, as in "Tower B · 8 min ago". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
