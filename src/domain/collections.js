export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a Map from each key to its items, both in order of first occurrence. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function removeDuplicates(items, getKey) {
  return [...groupBy(items, getKey).values()].map(group => group[0]);
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, record[name]]));
}

export function splitIntoBatches(items, batchSize) {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
