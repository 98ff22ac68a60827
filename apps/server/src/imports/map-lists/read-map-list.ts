import type { Coordinates } from '@restaurant-list/core/geo';
import type { Context } from '../../services';
import { fetchMapDocument } from './fetch-map-document';
import { matchDocument, type MatchContext, type MatchedDocument } from './match-document';

export async function readMapList(
  context: MatchContext & Pick<Context, 'outboundFetch'>,
  input: string,
  userLocation?: Coordinates,
): Promise<MatchedDocument> {
  return matchDocument(context, await fetchMapDocument(context.outboundFetch, input), userLocation);
}
