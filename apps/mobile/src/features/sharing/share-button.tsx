import type { List } from '@restaurant-list/core/list';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { LinkSheet } from './link-sheet';

export function ShareButton({ list }: { list: List }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (list.role !== 'owner') return null;
  return (
    <>
      <IconButton label="Share list" glyph={Share} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <LinkSheet list={list} kind="share" onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
