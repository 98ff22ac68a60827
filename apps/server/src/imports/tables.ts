import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import type { ImportJob, ImportKind, ImportStatus } from '@restaurant-list/core/import-job';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

/** A jsonb column with a default. It is written as JSON text and read parsed. */
type JsonColumn<Value> = ColumnType<Value, string | undefined, string>;

export interface ImportTables {
  importJobs: {
    id: Generated<string>;
    userId: string;
    requestId: string;
    kind: ImportKind;
    input: string;
    timeZone: string;
    near: JsonColumn<Coordinates | null>;
    status: Generated<ImportStatus>;
    candidates: JsonColumn<Candidate[]>;
    candidateCount: GeneratedAlways<number>;
    error: string | null;
    errorCode: string | null;
    sourceUrl: string | null;
    devicePageUrl: string | null;
    mapSource: JsonColumn<ImportJob['mapSource']>;
    summary: JsonColumn<ImportJob['summary']>;
    /** A fencing token: only the worker that holds the current value may write the job. */
    attemptId: string | null;
    attemptCount: Generated<number>;
    /** This and `deadline` are on the database's clock, which all instances share. */
    leaseExpiresAt: Date | null;
    deadline: Date | null;
    createdAt: Date;
  };
  importUploads: {
    jobId: string;
    position: number;
    bytes: Buffer;
  };
}

export type ImportJobRow = Selectable<ImportTables['importJobs']>;
