export interface Identified {
  id: string;
}

export function findById<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

export function removeById<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

/** Replaces the record that has the id of `record`, or appends `record` if there is none. */
export function upsertRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  if (!findById(records, record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}
