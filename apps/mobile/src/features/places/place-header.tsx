import type { DisplayedPlace } from '@restaurant-list/core/place-item';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile, ActionTileGroup } from '../../ui/action-tile';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { describePlace } from './describe-place';
import { getMapsUrl, getPhoneUrl, getWebsiteUrl, openExternalUrl } from './external-links';

const MAX_LARGE_TITLE_LENGTH = 24;

interface PlaceHeaderProps {
  place: DisplayedPlace;
  /** Appears under the name and description. */
  children?: ReactNode;
}

export function PlaceHeader({ place, children }: PlaceHeaderProps) {
  const { name, cuisine, address = '', website = '', phone = '' } = place;
  const description = describePlace(place);
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <CuisineIcon cuisine={cuisine} size={72} />
        <Text
          role="heading"
          variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
          align="center"
          selectable
          style={styles.name}
        >
          {name}
        </Text>
        {description !== '' && <Text align="center">{description}</Text>}
        {address !== '' && (
          <Text variant="subhead" color="secondaryText" align="center" selectable>
            {address}
          </Text>
        )}
        {children}
      </View>
      <ActionTileGroup>
        <ActionTile
          label="Open in maps"
          glyph={Navigation}
          onPress={() => openExternalUrl(getMapsUrl(place))}
        />
        {website !== '' && (
          <ActionTile
            label="Website"
            glyph={Globe}
            onPress={() => openExternalUrl(getWebsiteUrl(website))}
          />
        )}
        {phone !== '' && (
          <ActionTile
            label="Call"
            glyph={Phone}
            onPress={() => openExternalUrl(getPhoneUrl(phone))}
          />
        )}
      </ActionTileGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%', marginTop: spacing.xs },
});
