import fs from 'node:fs';

/** Parses the JSON asset `name`, which is a path in assets/generated without its extension. */
export function readGeneratedAsset<Data>(name: string): Data {
  return JSON.parse(fs.readFileSync(`assets/generated/${name}.dat`, 'utf8')) as Data;
}
