import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { DevControls, type DevControlsProps } from './DevControls';

export function DevPanel(props: DevControlsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Text style={styles.handleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Pressable
          role="button"
          aria-label="Close the dev panel"
          style={styles.backdrop}
          onPress={() => setIsOpen(false)}
        />
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <DevControls {...props} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the page gutter, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 16,
    paddingVertical: 12,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#5C5C62',
  },
  handleLabel: { color: '#FFFFFF', fontSize: 9, fontWeight: '700', textAlign: 'center' },
  backdrop: { height: '20%', backgroundColor: '#00000066' },
  sheet: { backgroundColor: '#1F2023' },
  content: { gap: 14, padding: 16, paddingBottom: 56 },
});
