import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({
      error:
        'is required, for example postgresql://user:password@host/splitbeat',
    })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
  // The minimum admits the largest backup.
  MAX_TRANSFER_MB: z.coerce.number().int().min(32).default(48),
  SHUTDOWN_TIMEOUT_SEC: z.coerce.number().positive().default(25),
});

type Config = z.infer<typeof environmentSchema>;

/** Treats an empty variable as unset. Throws one message that names each invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; '),
  );
}
