import { spawnSync } from 'node:child_process';

/** The development server checks PostgreSQL and PostGIS when it connects. */
const PREREQUISITES = [
  { command: 'go', arguments: ['version'], problem: 'Go is not installed or not on PATH.' },
  {
    command: 'pkg-config',
    arguments: ['--exists', 'eccodes'],
    problem: 'ecCodes is not installed, or pkg-config cannot find it.',
  },
];

/** Returns one line that names the first missing prerequisite, or null. */
export function findMissingPrerequisite(): string | null {
  const missing = PREREQUISITES.find(
    (item) => spawnSync(item.command, item.arguments).status !== 0,
  );
  return missing ? `${missing.problem} See "Prerequisites" in README.md.` : null;
}
