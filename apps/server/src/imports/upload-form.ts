import { unescape } from 'node:querystring';
import { ApiError } from '@restaurant-list/core/api-error';
import { importRequestSchema, type ImportRequest } from '@restaurant-list/core/import-job';
import { removeUnstorableCharacters } from '@restaurant-list/core/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { optionalLocationShape, toOptionalLocation } from '../http/location-parameters';

const MAX_TOTAL_BYTES = 60 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;
const FIELD_LIMITS = { fields: 10, fieldSize: 1024 };

const fieldsSchema = importRequestSchema
  .pick({ requestId: true, timeZone: true })
  .extend(optionalLocationShape);

export interface UploadLimits {
  maxFileCount: number;
  maxFileBytes: number;
  tooManyMessage: string;
  tooLargeMessage: string;
}

/** `input` is the name of the first file. */
type UploadForm = Omit<ImportRequest, 'kind'> & { uploads: Buffer[] };

interface FormParts {
  fields: Map<string, unknown>;
  files: { name: string; bytes: Buffer }[];
}

/** Reads a multipart import request, or throws an ApiError with a 4xx status. */
export async function readUploadForm(
  request: FastifyRequest,
  limits: UploadLimits,
): Promise<UploadForm> {
  const { fields, files } = await readParts(request, limits).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createFormError('Expected a multipart form');
  });
  const { data, error } = fieldsSchema.safeParse(Object.fromEntries(fields));
  if (error) throw createFormError(z.prettifyError(error));
  if (!files[0]) throw createFormError('The form has no file');

  const { lat, lng, ...otherFields } = data;
  // Expo's fetch percent-encodes file names.
  const fileName = unescape(files[0].name).slice(0, MAX_FILE_NAME_LENGTH);
  return {
    ...otherFields,
    near: toOptionalLocation({ lat, lng }),
    input: removeUnstorableCharacters(fileName),
    uploads: files.map((file) => file.bytes),
  };
}

async function readParts(request: FastifyRequest, limits: UploadLimits): Promise<FormParts> {
  const { fields, files }: FormParts = { fields: new Map(), files: [] };
  const parts = request.parts({ limits: { ...FIELD_LIMITS, fileSize: limits.maxFileBytes } });
  let totalBytes = 0;

  for await (const part of parts) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    if (files.length === limits.maxFileCount) throw createSizeError(limits.tooManyMessage);
    const bytes = Buffer.concat(await part.file.toArray());
    if (part.file.truncated) throw createSizeError(limits.tooLargeMessage);
    totalBytes += bytes.length;
    if (totalBytes > MAX_TOTAL_BYTES) throw createSizeError('Send at most 60 MB at a time');
    // A binary part may have no file name, although the library's type says otherwise.
    files.push({ name: part.filename ?? '', bytes });
  }
  return { fields, files };
}

function createFormError(message: string): ApiError {
  return new ApiError(400, 'invalid_request', message);
}

function createSizeError(message: string): ApiError {
  return new ApiError(413, 'upload_too_large', message);
}
