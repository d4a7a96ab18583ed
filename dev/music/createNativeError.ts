import type { NativeMusicErrorCode } from '../../modules/splitbeat-music';

export function createNativeError(
  code: NativeMusicErrorCode,
  message = 'The native call failed',
): Error {
  return Object.assign(new Error(`${message} (${code})`), { code });
}
