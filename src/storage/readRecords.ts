export type UnreadableRecordHandler = (id: string, error: unknown) => void;

/**
 * Reads one record at a time, and skips an id that has none. A failed read
 * goes to `onUnreadable`. Without that handler it rejects.
 */
export async function readRecords<Data>(
  ids: Iterable<string>,
  readRecord: (id: string) => Promise<Data | null>,
  onUnreadable?: UnreadableRecordHandler,
): Promise<Data[]> {
  const records: Data[] = [];
  for (const id of ids) {
    try {
      const record = await readRecord(id);
      if (record !== null) records.push(record);
    } catch (error) {
      if (!onUnreadable) throw error;
      onUnreadable(id, error);
    }
  }
  return records;
}
