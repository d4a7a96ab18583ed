import { z } from 'zod';

const httpsUrlSchema = z.string().startsWith('https://').optional();

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z
    .object({ backupUrl: httpsUrlSchema, privacyPolicyUrl: httpsUrlSchema })
    .optional(),
});

interface AppConfig {
  appVersion: string;
  backupUrl: string | null;
  privacyPolicyUrl: string | null;
}

/** Reads the values that `app.config.ts` embeds in the build. */
export function parseAppConfig(expoConfig: unknown): AppConfig {
  const { version, extra } = expoConfigSchema.parse(expoConfig);
  return {
    appVersion: version,
    backupUrl: extra?.backupUrl ?? null,
    privacyPolicyUrl: extra?.privacyPolicyUrl ?? null,
  };
}
