import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { type Block, type Content, QUOTE_MARGIN } from '#src/utils/rules/core/legalViews';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { PageTable } from './PageTable';
import { Spans } from './Spans';

export function PageBlock({ margins, content }: Block): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {margins.map((margin, depth) =>
        margin === QUOTE_MARGIN ? (
          <View key={depth} style={styles.quote} />
        ) : (
          <Text key={depth} style={styles.bullet}>
            {margin}
          </Text>
        ),
      )}
      <Stack fill>
        <BlockContent content={content} />
      </Stack>
    </View>
  );
}

function BlockContent({ content }: { content: Content }): ReactNode {
  const styles = useStyles();
  switch (content.kind) {
    case 'heading':
      return (
        <Heading size={content.level <= 2 ? 'heading' : 'body'} style={styles.heading}>
          <Spans spans={content.spans} />
        </Heading>
      );
    case 'paragraph':
      return (
        <Text selectable>
          <Spans spans={content.spans} />
        </Text>
      );
    case 'table':
      return <PageTable rows={content.rows} />;
    case 'rule':
      return <View style={styles.rule} />;
  }
}

const useStyles = themed(colors => ({
  block: { flexDirection: 'row' },
  bullet: { minWidth: SPACE.xl, paddingRight: SPACE.xs },
  quote: { width: SPACE.l, borderLeftWidth: 2, borderColor: colors.outline },
  heading: { marginTop: SPACE.m },
  rule: { height: 1, marginVertical: SPACE.s, backgroundColor: colors.outline },
}));
