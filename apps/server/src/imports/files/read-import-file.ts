import type { Coordinates } from '@restaurant-list/core/geo';
import {
  matchDocument,
  type MatchContext,
  type MatchedDocument,
} from '../map-lists/match-document';
import { parseFile } from './parse-file';
import type { ImportFile } from './zip';

export async function readImportFile(
  context: MatchContext,
  file: ImportFile,
  userLocation?: Coordinates,
): Promise<MatchedDocument> {
  return matchDocument(context, await parseFile(file), userLocation);
}
