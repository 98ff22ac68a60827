import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { toPlaceDetails } from '@restaurant-list/core/place-search';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { usePlacesById } from '../../data/collection-hooks';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { DistanceLabel } from '../location/distance-label';
import { useLocation } from '../location/use-location';
import { useSearchResults } from './use-search-results';

interface SearchResultsProps {
  query: string;
  locationBias: Coordinates | undefined;
  onPick: (details: PlaceDetails) => void;
}

export function SearchResults({ query, locationBias, onPick }: SearchResultsProps) {
  const isOnline = useIsOnline();
  const { location } = useLocation();
  const savedPlaces = usePlacesById();
  const { data, error, refetch } = useSearchResults(query, locationBias);

  if (!isOnline) return <Banner glyph={CloudOff} message={OFFLINE_MESSAGE} />;
  if (query.trim() === '') return null;
  if (error) {
    const retryButton = <Button label="Retry" variant="plain" onPress={() => void refetch()} />;
    return <Banner glyph={CloudOff} message={getErrorMessage(error)} action={retryButton} />;
  }
  if (!data) return <Spinner />;

  return (
    <>
      {!data.isAreaCovered && (
        <Banner glyph={MapPinOff} message="No places are loaded for this area yet" />
      )}
      {data.results.length === 0 ? (
        <Text color="secondaryText" align="center">
          Nothing found. Try adding the city.
        </Text>
      ) : (
        <Section footer={joinDetails(...data.attributions)}>
          {data.results.map((result) => (
            <Row
              key={result.id}
              leading={<CuisineIcon cuisine={result.cuisine} />}
              title={result.name}
              subtitle={joinDetails(result.type, result.address || result.neighbourhood)}
              trailing={
                <View>
                  {savedPlaces.has(result.id) && (
                    <Text variant="label" color="success">
                      Saved
                    </Text>
                  )}
                  {location && (
                    <DistanceLabel distanceMeters={getDistanceMeters(location, result)} />
                  )}
                </View>
              }
              onPress={() => onPick(toPlaceDetails(result))}
            />
          ))}
        </Section>
      )}
    </>
  );
}
