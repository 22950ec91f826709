import { z } from 'zod';
import {
  idSchema,
  longTextSchema,
  makeOptional,
  timestampSchema,
} from './valueSchemas';

export const photoSchema = z.object({
  id: idSchema,
  /** Relative to the app's data directory, which an iOS update can move. */
  fileUri: z.string().min(1),
  takenAt: timestampSchema,
  caption: makeOptional(longTextSchema),
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Photo = z.infer<typeof photoSchema>;

/** What the photo form edits, with the id that it assigned. */
export type PhotoDetails = Pick<Photo, 'id' | 'takenAt' | 'caption'>;

export type PhotoWithAdjacentIds = {
  photo: Photo;
  earlierId: string | null;
  laterId: string | null;
};
