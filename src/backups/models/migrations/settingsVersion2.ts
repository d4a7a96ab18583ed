import { z } from 'zod';

export function migrateSettingsToVersion2(data: unknown): unknown {
  const settings = z.looseObject({}).parse(data);
  return { ...settings, omittedRecordNames: [], failure: null };
}
