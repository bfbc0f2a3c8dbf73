export function including<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items : [...items, item];
}

export function excluding<T>(items: T[], item: T): T[] {
  return items.filter((other) => other !== item);
}
