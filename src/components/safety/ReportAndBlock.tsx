import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '#src/utils/state/store';
import { BlockButton } from './BlockButton';
import { ReportButton } from './ReportButton';
import type { ReportSubject } from './ReportFields';
import type { Other } from './useBlock';

/** For a page's header. A visitor can only report. */
export function ReportAndBlock({ subject, other }: { subject: ReportSubject; other: Other }): ReactNode {
  const user = useUser();
  if (user?.id === other.id) return null;
  return (
    <View key={subject.id} style={styles.row}>
      {user && <BlockButton other={other} />}
      <ReportButton subject={subject} other={other} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
