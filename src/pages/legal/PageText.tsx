import type { LegalPage } from '#src/utils/rules/core/legalViews';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { PageBlock } from './PageBlock';
import { JumpToHeading } from './Spans';

export function PageText({ page }: { page: LegalPage }): ReactNode {
  const t = useT();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [headings] = useState(() => new Map<string, View | null>());

  function jumpTo(anchor: string): void {
    // Measured now, since a browser tells of no layout change that only moves a block.
    if (content.current)
      headings.get(anchor)?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y }));
  }

  return (
    // A page may have no link to focus, and must still scroll by keyboard.
    <ScrollView ref={scroll} tabIndex={0}>
      <JumpToHeading value={jumpTo}>
        <Stack ref={content} collapsable={false} gap="m" style={styles.page}>
          {page.blocks.map(({ margins, content: block }, index) => (
            <View
              key={index}
              collapsable={false}
              ref={view => void (block.kind === 'heading' && headings.set(block.anchor, view))}
            >
              <PageBlock margins={margins} content={block} />
            </View>
          ))}
          <Text selectable size="small" tone="muted">
            {t('legalPage.version', { version: page.version })}
          </Text>
        </Stack>
      </JumpToHeading>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { ...column('form'), padding: SPACE.l, paddingBottom: SPACE.xxl } });
