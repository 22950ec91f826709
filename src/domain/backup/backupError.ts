import type { BackupFieldName, CollectionName } from './recordSchemas';

type FileProblem = {
  cause:
    | 'emptyFile'
    | 'foreignFile'
    | 'damagedFile'
    | 'invalidEncoding'
    | 'invalidVersion'
    | 'extractionFailed'
    | 'multipleBackups'
    | 'unsafePath'
    | 'jsonTooLarge'
    | 'tooManyPhotos'
    | 'photoTooLarge'
    | 'extraFilesTooLarge';
};

export type RecordProblem = {
  cause: 'invalidField' | 'duplicateValue' | 'danglingReference';
  collection: CollectionName;
  /** Zero-based. */
  recordIndex: number;
  /** Null when the record is not an object. */
  field: Exclude<BackupFieldName, 'fileUri'> | null;
};

export type BackupProblem =
  | FileProblem
  | RecordProblem
  | { cause: 'unknownVersion'; version: string }
  | { cause: 'invalidCollection'; collection: CollectionName };

/** A backup was refused, on export or import. `problem` holds no health data. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
