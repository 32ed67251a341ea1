import { writeFileSync } from 'node:fs';
import path from 'node:path';

type Row = readonly (string | number)[];

/** Writes a file in assets/geodata in the layout that `readSections` reads. */
export function writeTextAsset(fileName: string, header: string[], sections: Row[][]): void {
  const blocks = [
    header.map((line) => `# ${line}`),
    ...sections.map((rows) => rows.map((row) => row.join('\t'))),
  ];
  const text = `${blocks.map((lines) => lines.join('\n')).join('\n\n')}\n`;
  writeFileSync(path.join(__dirname, '../../assets/geodata', fileName), text);
  const rowCounts = sections.map((rows) => rows.length).join(' + ');
  console.log(`${fileName}: ${rowCounts} rows, ${Buffer.byteLength(text)} bytes`);
}

/** Returns the index of `value` in `indexes`, which numbers values in order of first use. */
export function internValue(indexes: Map<string, number>, value: string): number {
  const index = indexes.get(value) ?? indexes.size;
  indexes.set(value, index);
  return index;
}
