function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

export function getInitials(name: string, maxCount: number): string {
  // Array.from splits by code point, which keeps an emoji or a rare Chinese character whole.
  const initials = splitWords(name).map((word) => Array.from(word)[0]);
  return initials.slice(0, maxCount).join('').toUpperCase();
}
