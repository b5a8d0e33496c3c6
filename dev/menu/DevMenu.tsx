import { useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Switch,
  Text,
  View,
} from 'react-native';

/** An action, which closes the menu when done, or a switch, which starts off. */
export type DevMenuRow =
  | { label: string; onPress(): Promise<void> | void }
  | { label: string; onSwitch(on: boolean): void };

interface Props {
  rows: DevMenuRow[];
  note: string;
}

export function DevMenu({ rows, note }: Props) {
  const [open, setOpen] = useState(false);
  const [switches, setSwitches] = useState<Record<string, boolean>>({});

  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ left: 8 }}
        style={styles.tab}
        onPress={() => setOpen(true)}
      />
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable
        role="button"
        aria-label="Close dev menu"
        style={StyleSheet.absoluteFill}
        onPress={() => setOpen(false)}
      />
      <ScrollView style={styles.panel}>
        {rows.map(row =>
          'onSwitch' in row ? (
            <View key={row.label} style={styles.row}>
              <Text style={styles.label}>{row.label}</Text>
              <Switch
                aria-label={row.label}
                value={switches[row.label] ?? false}
                onValueChange={on => {
                  row.onSwitch(on);
                  setSwitches({ ...switches, [row.label]: on });
                }}
              />
            </View>
          ) : (
            <Pressable
              key={row.label}
              role="button"
              style={styles.row}
              onPress={async () => {
                await row.onPress();
                setOpen(false);
              }}
            >
              <Text style={styles.label}>{row.label}</Text>
            </Pressable>
          ),
        )}
        <Text selectable style={styles.note}>
          {note}
        </Text>
      </ScrollView>
    </View>
  );
}

// Not from the theme, so that nobody takes the menu for part of the app.
const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 8,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#80808066',
  },
  backdrop: {
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 80,
    backgroundColor: '#00000088',
  },
  panel: { flexGrow: 0, borderRadius: 12, backgroundColor: '#303030' },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
  },
  note: { padding: 16, fontSize: 14, color: '#d0d0d0' },
  label: { flex: 1, fontSize: 16, color: '#ffffff' },
});
