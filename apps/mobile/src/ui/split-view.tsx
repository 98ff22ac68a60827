import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SIDEBAR_WIDTH = 420;

interface SplitViewProps {
  list: ReactNode;
  map: ReactNode;
}

/** Puts `list` beside `map`. When either is false, the other fills the width and keeps its state. */
export function SplitView({ list, map }: SplitViewProps) {
  return (
    <View style={styles.panes}>
      {Boolean(list) && <View style={map ? styles.sidebar : styles.fill}>{list}</View>}
      {Boolean(map) && <View style={styles.fill}>{map}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH },
});
