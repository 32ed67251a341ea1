import { execa } from 'execa';

/** The development server checks PostgreSQL and PostGIS when it connects. */
const PREREQUISITES = [
  { command: 'go', arguments: ['version'], problem: 'Go is not installed or not on PATH.' },
  {
    command: 'pkg-config',
    arguments: ['--exists', 'eccodes'],
    problem: 'ecCodes is not installed, or pkg-config cannot find it.',
  },
];

/** Resolves to one line that names the first missing prerequisite, or to null. */
export async function findMissingPrerequisite(): Promise<string | null> {
  for (const prerequisite of PREREQUISITES) {
    const { failed } = await execa(prerequisite.command, prerequisite.arguments, { reject: false });
    if (failed) return `${prerequisite.problem} See "Prerequisites" in README.md.`;
  }
  return null;
}
