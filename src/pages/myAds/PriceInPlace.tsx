import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MoneyField } from '#src/components/form/Field';
import { IconButton } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Price } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useChangePriceMutation } from '#src/utils/api/ads';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { priceText } from '#src/utils/rules/ad/adWording';
import type { MyCard } from '#src/utils/rules/ad/cardViews';
import { moneyText } from '#src/utils/text/translator';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

/** An ad's price, which a tap turns into a field. Nothing is saved without Save or Enter. */
export function PriceInPlace({ card }: { card: MyCard }): ReactNode {
  const t = useT();
  const [changePrice] = useChangePriceMutation();
  const [price, setPrice] = useState<string | null>(null);
  const { busy, errors, failure, submit } = useSubmit({ price });
  const { id, title } = card;

  if (price === null)
    return (
      <Touchable
        aria-label={t('myAdsPage.changePrice', { title, price: priceText(t, card) })}
        onPress={() => setPrice(moneyText(t, card.price))}
        style={styles.shown}
      >
        <Price style={styles.price}>{priceText(t, card)}</Price>
        <Icon name="edit-2" size={14} tone="muted" />
      </Touchable>
    );

  const save = (): void =>
    submit(async () => {
      await changePrice({ id, price }).unwrap();
      setPrice(null);
    });
  return (
    <Stack style={styles.editing}>
      <MoneyField
        hidesLabel
        autoFocus
        selectTextOnFocus
        label={t('myAdsPage.priceOf', { title })}
        value={price}
        error={errors.price ?? failure ?? undefined}
        onChangeText={setPrice}
        onSubmitEditing={save}
      />
      <Row style={styles.buttons}>
        <IconButton label={t('ui.cancel')} icon="x" onPress={() => setPrice(null)} />
        <IconButton label={t('ui.save')} icon="check" tone="accent" aria-busy={busy} onPress={save} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  shown: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  price: { flexShrink: 1, textAlign: 'right' },
  editing: { width: 120 },
  buttons: { justifyContent: 'space-between' },
});
