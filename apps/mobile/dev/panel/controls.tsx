import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface ChipProps {
  label: string;
  /** Undefined for a chip that runs an action. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View style={[styles.chip, (isSelected || pressed) && styles.selectedChip]}>
          <Text style={styles.label}>{label}</Text>
        </View>
      )}
    </Pressable>
  );
}

interface ChoicesProps<Value> {
  valuesByLabel: Record<string, Value>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function Choices<const Value>(props: ChoicesProps<Value>): ReactElement[] {
  return Object.entries(props.valuesByLabel).map(([label, value]) => (
    <Chip
      key={label}
      label={label}
      isSelected={value === props.selectedValue}
      onPress={() => props.onSelect(value)}
    />
  ));
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#A8A8AE', fontSize: 13, fontWeight: '600' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#35373C',
  },
  selectedChip: { backgroundColor: '#037F4E' },
  label: { color: '#FFFFFF', fontSize: 14 },
});
