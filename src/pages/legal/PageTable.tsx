import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '#src/components/ui/Text';
import type { Span } from '#src/utils/rules/core/legalViews';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Spans } from './Spans';

/** More would not fit a phone, so such a table scrolls sideways. */
const FITTING_COLUMNS = 3;
const COLUMN_WIDTH = 140;

/** The first row is the header. */
export function PageTable({ rows }: { rows: Span[][][] }): ReactNode {
  const styles = useStyles();
  const columns = rows[0].length;
  const fits = columns <= FITTING_COLUMNS;
  const table = (
    <View role="table" style={!fits && { width: columns * COLUMN_WIDTH }}>
      {rows.map((cells, row) => (
        <View key={row} role="row" style={styles.row}>
          {cells.map((spans, cell) => (
            <View key={cell} role={row === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
              <Text selectable size="small" strong={row === 0}>
                <Spans spans={spans} />
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  return fits ? (
    table
  ) : (
    <ScrollView horizontal tabIndex={0}>
      {table}
    </ScrollView>
  );
}

const useStyles = themed(colors => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.fill },
  cell: { flex: 1, paddingVertical: SPACE.s, paddingRight: SPACE.s },
}));
