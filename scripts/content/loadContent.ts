import fs from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { entrySchema, sourceSchema, type AuthoredSource, type Entry } from './entrySchema';
import {
  classicSchema,
  occasionsSchema,
  solarTermsSchema,
  stringMapSchema,
  strokeCorrectionsSchema,
} from './supportSchemas';

export interface ContentIssue {
  file: string;
  field: string;
  message: string;
}

export class ContentError extends Error {
  constructor(issues: readonly ContentIssue[]) {
    super(issues.map(({ file, field, message }) => `${file}: ${field}: ${message}`).join('\n'));
  }
}

export type EntryFile = Entry & { file: string };

export interface Content {
  directory: string;
  /** In ascending order of id. */
  entries: EntryFile[];
  sources: Map<string, AuthoredSource>;
  classic: z.infer<typeof classicSchema>;
  solarTerms: z.infer<typeof solarTermsSchema>;
  occasions: z.infer<typeof occasionsSchema>;
  strokeCorrections: z.infer<typeof strokeCorrectionsSchema>;
  traditionalOverrides: Record<string, string>;
  clanNameReadings: Record<string, string>;
  systemFontCharacters: string[];
}

export function readYamlFile<Value>(file: string, schema: z.ZodType<Value>): Value {
  const document = parseDocument(fs.readFileSync(file, 'utf8'));
  if (document.errors.length > 0) {
    throw new ContentError(
      document.errors.map(({ message }) => ({ file, field: 'YAML syntax', message })),
    );
  }
  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map((issue) => ({
      file,
      field: issue.path.join('.'),
      message: issue.message,
    })),
  );
}

function listYamlFiles(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Parses each file of `directory` against its schema. `validateContent` checks the other rules. */
export function loadContent(directory: string): Content {
  const resolvePath = (name: string): string => path.join(directory, name);
  return {
    directory,
    entries: listYamlFiles(resolvePath('surnames')).map((file) => ({
      ...readYamlFile(file, entrySchema),
      file,
    })),
    sources: new Map(
      listYamlFiles(resolvePath('sources')).map((file) => [
        path.basename(file, '.yaml'),
        readYamlFile(file, sourceSchema),
      ]),
    ),
    classic: readYamlFile(resolvePath('classic.yaml'), classicSchema),
    solarTerms: readYamlFile(resolvePath('solar-terms.yaml'), solarTermsSchema),
    occasions: readYamlFile(resolvePath('occasions.yaml'), occasionsSchema),
    strokeCorrections: readYamlFile(
      resolvePath('stroke-corrections.yaml'),
      strokeCorrectionsSchema,
    ),
    traditionalOverrides: readYamlFile(resolvePath('traditional-overrides.yaml'), stringMapSchema),
    clanNameReadings: readYamlFile(resolvePath('clan-name-readings.yaml'), stringMapSchema),
    systemFontCharacters: readYamlFile(
      resolvePath('system-font-characters.yaml'),
      z.array(z.string()),
    ),
  };
}
