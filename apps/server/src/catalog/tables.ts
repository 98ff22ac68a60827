import type { Generated } from 'kysely';
import type { CatalogPlace } from './catalog-place';
import type { SearchTerm } from './search-terms';

export interface CatalogTables {
  catalogSources: { name: string; attribution: string };
  catalogPlaces: CatalogPlace & {
    rowId: Generated<number>;
    source: string;
    /** False when `neighbourhood` came from an area or the city, so that new areas replace it. */
    hasOwnNeighbourhood: boolean;
    isApproximate: boolean;
  };
  catalogTerms: SearchTerm & { placeRowId: number; cell: number; lat: number; lng: number };
  catalogAreas: { id: string; name: string; outline: string; bounds: Generated<string> };
}
