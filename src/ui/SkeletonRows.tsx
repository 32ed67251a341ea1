import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShowsRowBadges } from './DecorativeBadges';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';
import { ROUND_RADIUS } from './theme';

/** The loading state of a ListGroup of two-line rows. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const showsBadge = useShowsRowBadges();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {showsBadge && <Skeleton width={34} height={34} radius={ROUND_RADIUS} />}
            <View style={styles.lines}>
              <Skeleton width="55%" height={15} />
              <Skeleton width="38%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 57, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 7 },
});
