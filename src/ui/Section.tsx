import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A short note at the end of the heading's line. */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="label" color="secondaryText" maxScale={1.6}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText" maxScale={1.6}>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function Section({ children, ...heading }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 6,
  },
});
