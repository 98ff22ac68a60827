import { SetupError } from '../command';
import type { Settings } from '../settings';
import type { Api } from './api';

export async function startListening(
  server: Api,
  { host, port }: Pick<Settings, 'host' | 'port'>,
): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Stop the program that uses it, or set PORT.`);
  }
}
