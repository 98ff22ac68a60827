import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Avatar } from './avatar';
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
        leading={<Avatar displayName={displayName} />}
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
