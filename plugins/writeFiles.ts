import fs from 'node:fs';
import path from 'node:path';

/** Writes each value of `files` to its key, which is a path relative to `directory`. */
export function writeFiles(directory: string, files: Record<string, string | Buffer>): void {
  for (const [relativePath, data] of Object.entries(files)) {
    const file = path.join(directory, relativePath);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, data);
  }
}
