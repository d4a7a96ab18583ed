const DEFAULT_PREVIEW_PORT = 8081;
const MAX_PORT = 65_535;

type Environment = Record<string, string | undefined>;

interface DevelopmentPorts {
  previewPort: number;
  backupPort: number;
}

function readPort(
  environment: Environment,
  variable: string,
  defaultPort: number,
): number {
  const value = environment[variable] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variable} must be an integer between 1 and ${MAX_PORT}, received "${value}"`,
    );
  }
  return port;
}

/** `BACKUP_PORT` defaults to `PORT` + 1, so one variable moves both servers. */
export function getDevelopmentPorts(
  environment: Environment,
): DevelopmentPorts {
  const previewPort = readPort(environment, 'PORT', DEFAULT_PREVIEW_PORT);
  const backupPort = readPort(environment, 'BACKUP_PORT', previewPort + 1);
  return { previewPort, backupPort };
}
