import { expect, test } from 'vitest';
import { parseProductionSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgresql://app:password@localhost/restaurant_list',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'hello@example.com',
  PUBLIC_URL: 'https://example.com/',
  SECRET_KEY: 'k'.repeat(32),
};

test.each(Object.keys(environment))('an empty environment reports %s as missing', (name) => {
  expect(() => parseProductionSettings({})).toThrow(`${name} is missing`);
});

test('rejects a short SECRET_KEY', () => {
  expect(() => parseProductionSettings({ ...environment, SECRET_KEY: 'short' })).toThrow(
    'SECRET_KEY: expected at least 32 characters',
  );
});

test('reduces PUBLIC_URL to its origin', () => {
  expect(parseProductionSettings(environment).publicUrl).toBe('https://example.com');
});

test('MAP_STYLE_URL serves both color schemes unless a dark style is set', () => {
  const url = 'https://tiles.example.com/style.json';
  const settings = parseProductionSettings({ ...environment, MAP_STYLE_URL: url });
  expect(settings.mapStyleUrls).toEqual({ light: url, dark: url });
});

test('rejects a TRUSTED_PROXIES that is not a list of addresses', () => {
  expect(() => parseProductionSettings({ ...environment, TRUSTED_PROXIES: 'true' })).toThrow(
    'TRUSTED_PROXIES: expected IP addresses or CIDR ranges',
  );
});
