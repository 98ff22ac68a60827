import { CUISINE_LABELS, type Cuisine } from '@restaurant-list/core/cuisine';
import type { Place } from '@restaurant-list/core/place';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { CuisinePicker } from './cuisine-picker';

export function PlaceDetailsSection({ place }: { place: Place }) {
  const { providerPlaceId, phone, website } = place;
  const { submitEdit } = useSyncEngine();
  const [isChoosingCuisine, setIsChoosingCuisine] = useState(false);

  function setCuisine(cuisine: Cuisine) {
    submitEdit({ type: 'place.setCuisine', providerPlaceId, cuisine });
    setIsChoosingCuisine(false);
  }

  return (
    <>
      <Section title="Details">
        {phone !== '' && <Detail label="Phone" value={phone} />}
        {website !== '' && <Detail label="Website" value={website} />}
        <Row
          title="Cuisine"
          trailing={<Text color="secondaryText">{CUISINE_LABELS[place.cuisine]}</Text>}
          hasChevron
          onPress={() => setIsChoosingCuisine(true)}
        />
        <SwitchRow
          title="Permanently closed"
          isOn={place.isClosed}
          onChange={(isClosed) =>
            submitEdit({ type: 'place.setClosed', providerPlaceId, isClosed })
          }
        />
      </Section>
      {isChoosingCuisine && (
        <Sheet title="Change cuisine" onClose={() => setIsChoosingCuisine(false)}>
          <CuisinePicker cuisine={place.cuisine} onChange={setCuisine} />
        </Sheet>
      )}
    </>
  );
}

function Detail({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.detail}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
