import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  children: ReactNode;
}

/** A row that unfolds. */
export function Disclosure({ children, ...row }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <ListRow
        {...row}
        aria-expanded={open}
        endIcon={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
      />
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: 8, paddingTop: 6 } });
