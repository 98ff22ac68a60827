import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { DisplayNameForm } from './display-name-form';

export function DisplayNameRow() {
  const { displayName } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <Row
        title={displayName || 'Add your name'}
        subtitle="Display name"
        leading={<Icon glyph={UserRound} color="tint" />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title="Your name" onClose={closeSheet}>
          <DisplayNameForm submitLabel="Save" onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
