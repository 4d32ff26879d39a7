import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

export const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith('.sql'));

/** Returns the SQL script that recreates a stored database. */
export function readFixture(fixtureName: string): string {
  return readFileSync(join(FIXTURE_DIRECTORY, fixtureName), 'utf8');
}
