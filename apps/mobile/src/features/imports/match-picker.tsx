import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceDetails } from '@restaurant-list/core/place';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { joinDetails } from '../../ui/format';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { PlacePicker } from '../add-place/place-picker';

interface MatchPickerProps {
  candidate: Candidate;
  /** Where to search and pin when the candidate itself has no position. */
  near?: Coordinates;
  onPick: (place: PlaceDetails) => void;
  onClose: () => void;
}

/** A sheet with a candidate's other matches, which leads on to search and to a pin. */
export function MatchPicker({ candidate, near, onPick, onClose }: MatchPickerProps) {
  const { rawName, match, alternatives, row } = candidate;
  const [isSearching, setIsSearching] = useState(alternatives.length === 0);
  const position = row?.near ?? match ?? near;

  return (
    <Sheet title={rawName} isFullHeight={isSearching} onClose={onClose}>
      {isSearching ? (
        <PlacePicker
          initialQuery={rawName}
          near={position && { lat: position.lat, lng: position.lng }}
          onPick={onPick}
        />
      ) : (
        <>
          <Section>
            {(match ? [match, ...alternatives] : alternatives).map((place) => (
              <Row
                key={place.providerPlaceId}
                role="radio"
                title={place.name}
                subtitle={joinDetails(place.neighbourhood, place.address)}
                leading={<CuisineIcon cuisine={place.cuisine} />}
                isChecked={place === match}
                onPress={() => onPick(place)}
              />
            ))}
          </Section>
          <Button
            label="Search for another"
            variant="secondary"
            glyph={Search}
            onPress={() => setIsSearching(true)}
          />
        </>
      )}
    </Sheet>
  );
}
