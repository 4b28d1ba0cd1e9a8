import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

// For children that assume the window's size until their first layout, and would then jump.
export function HiddenUntilLayout({style, children}) {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    // A collapsable view would be flattened once it is opaque, which reparents its native children.
    <View
      collapsable={false}
      onLayout={() => setHasLayout(true)}
      style={[style, !hasLayout && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0},
});
