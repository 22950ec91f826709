import { z } from 'zod';

const SCENARIO_NAMES = ['empty', 'adult', 'child', 'tenYears'] as const;

const operationSchema = z.enum([
  'start',
  'databaseFile',
  'read',
  'write',
  'pdf',
  'archive',
  'image',
  'share',
]);

/** An operation, or `read:<text>` or `write:<text>` for the SQL statements that contain `text`. */
const faultSchema = z.union([
  operationSchema,
  z.templateLiteral([z.enum(['read', 'write']), ':', z.string()]),
]);

const previewOptionsSchema = z
  .object({
    /** Starts from sample data, in memory. Without it, the browser's stored data is used. */
    scenario: z.enum(SCENARIO_NAMES),
    /** The number of days of history in the `tenYears` scenario. */
    dayCount: z.coerce.number().int().positive(),
    /** Replaces the browser's stored data with the scenario, so that changes survive a reload. */
    persist: z.stringbool(),
    notifications: z.enum(['granted', 'denied', 'undetermined']),
    exactAlarms: z.enum(['granted', 'denied']),
    camera: z.enum(['denied', 'none']),
    gallery: z.enum(['denied']),
    passcode: z.enum(['none']),
    /** Draws a status bar and applies a phone's safe-area insets. */
    statusBar: z.stringbool(),
    /** The `fontScale` that `Dimensions` reports. The screenshot run scales the text itself. */
    fontScale: z.coerce.number().positive(),
    /** Makes an operation reject. */
    fail: faultSchema,
    /** Makes an operation wait until this option is removed. */
    hang: faultSchema,
  })
  .partial();

/** The preview's URL query parameters. */
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export type Operation = z.infer<typeof operationSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(query)),
  );
  if (!result.success) {
    throw new Error(`Invalid URL option:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function formatPreviewUrl(options: PreviewOptions): string {
  const query = new URLSearchParams(
    Object.entries(options)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return query ? `/?${query}` : '/';
}
