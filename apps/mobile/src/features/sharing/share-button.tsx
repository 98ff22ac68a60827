import type { OwnedList } from '@restaurant-list/core/sharing';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { LinkSheet } from './link-sheet';

export function ShareButton({ list }: { list: OwnedList }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton label="Share list" glyph={Share} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <LinkSheet list={list} kind="share" onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
