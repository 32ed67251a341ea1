import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { useShowsRowBadges } from './DecorativeBadges';
import { createThemedStyles } from './theme';

/** Aligns a divider with the title of a ListRow that has a leading badge. */
const BADGE_ROW_INSET = 60;
const PLAIN_ROW_INSET = 14;

export function Divider({ inset }: { inset?: number }) {
  const titleInset = useShowsRowBadges() ? BADGE_ROW_INSET : PLAIN_ROW_INSET;
  return <View style={[useStyles().divider, { marginLeft: inset ?? titleInset }]} />;
}

interface ListGroupProps {
  children: ReactNode;
  dividerInset?: number;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, dividerInset }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={useStyles().group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    group: { padding: 0, overflow: 'hidden' },
    divider: { height: 1, backgroundColor: palette.divider },
  }),
);
