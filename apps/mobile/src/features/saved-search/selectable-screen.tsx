import type { List } from '@restaurant-list/core/list';
import type { ComponentProps } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { SelectionActions } from './selection-actions';
import type { PlaceBrowserState } from './use-place-browser';

interface SelectableScreenProps extends ComponentProps<typeof Screen> {
  browser: PlaceBrowserState;
  list?: List;
}

/** A Screen whose header and footer act on the selection while `browser` is in selection mode. */
export function SelectableScreen({ browser, list, ...screenProps }: SelectableScreenProps) {
  const { selectedItems, selection } = browser;
  if (!selectedItems) return <Screen {...screenProps} />;

  return (
    <Screen
      title={`${selectedItems.length.toLocaleString()} selected`}
      headerActions={
        <Button
          label="Done"
          variant="plain"
          style={{ minHeight: MIN_TOUCH_SIZE }}
          onPress={selection.endSelection}
        />
      }
      footer={
        <SelectionActions items={selectedItems} list={list} onDone={selection.endSelection} />
      }
    >
      {screenProps.children}
    </Screen>
  );
}
