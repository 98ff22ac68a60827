import dotenv from 'dotenv';
import { z } from 'zod';
import { SetupError } from './command';

export type Environment = Record<string, string | undefined>;

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns the process environment over the values in `.env`. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Parses `environment`, or throws a SetupError that names every missing or invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined ? `  ${name} is missing` : `  ${name}: ${message}`;
  });
  throw new SetupError(
    ['Set these in the environment or in .env (see .env.example):', ...problems].join('\n'),
  );
}
