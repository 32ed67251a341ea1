import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface SectionHeadingProps {
  title: string;
  /** A short note at the end of the heading's line. */
  detail?: string;
  /** Takes the place of `detail`, so that it moves nothing below. */
  error?: string;
}

export function SectionHeading({ title, detail, error }: SectionHeadingProps) {
  useAnnouncement(error);
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        color="secondaryText"
        maxScale={1.6}
        style={styles.title}
      >
        {title}
      </Text>
      {error !== undefined && (
        <Text role="alert" variant="label" color="error" maxScale={1.6}>
          {error}
        </Text>
      )}
      {error === undefined && detail !== undefined && (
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
  title: { flexShrink: 1 },
});
