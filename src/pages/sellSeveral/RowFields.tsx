import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { FormProps } from '#src/components/adForm/formProps';
import { Chip, ChooseOne } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { Row, Stack } from '#src/components/ui/Layout';
import { choosing } from '#src/utils/drafts/adForm';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { RowSelect } from './RowSelect';

interface Props extends FormProps {
  game: GameSummary;
  priceRef: Ref<TextInput>;
  onPriceDone: () => void;
}

/** What every row needs, in two lines. */
export function RowFields({ game, form, errors, onChange, priceRef, onPriceDone }: Props): ReactNode {
  const t = useT();
  const { platformId, condition, priceMode } = form;
  const choosePlatform = (chosen: PlatformId): void => onChange(choosing(form, game, chosen));
  return (
    <>
      {!platformId && (
        <ChooseOne
          label={t('sellSeveralPage.whichPlatform')}
          options={game.platforms}
          nameOf={id => platformName(t, id)}
          value={null}
          error={errors.platformId}
          onChange={choosePlatform}
        />
      )}
      <Row style={styles.line}>
        <Stack fill>
          <RowSelect
            title={game.title}
            label={t('condition.label')}
            name={
              condition
                ? t('sellSeveralPage.conditionIs', { condition: conditionOn(t, platformId, condition).label })
                : t('sellSeveralPage.noCondition')
            }
            options={CONDITION_IDS}
            wordingOf={id => conditionOn(t, platformId, id)}
            value={condition}
            error={errors.condition}
            onChange={chosen => onChange({ condition: chosen })}
          />
        </Stack>
        <Stack fill>
          {priceMode !== 'swap' && (
            <MoneyField
              hidesLabel
              ref={priceRef}
              label={t('sellSeveralPage.priceOf', { title: game.title })}
              placeholder={t('ad.price')}
              enterKeyHint="next"
              submitBehavior="submit"
              value={form.price}
              error={errors.price}
              onChangeText={price => onChange({ price })}
              onSubmitEditing={onPriceDone}
            />
          )}
        </Stack>
      </Row>
      <Row>
        <Stack fill>
          {platformId && game.platforms.length > 1 && (
            <RowSelect
              title={game.title}
              label={t('game.platform')}
              name={t('sellSeveralPage.platformIs', { platform: platformName(t, platformId) })}
              options={game.platforms}
              wordingOf={id => ({ label: platformName(t, id), hint: platformName(t, id, 'name') })}
              value={platformId}
              onChange={choosePlatform}
            />
          )}
        </Stack>
        <Row fill>
          <Chip
            label={t(priceMode === 'swap' ? 'ad.priceMode.swap' : 'sellSeveralPage.openToOffers')}
            isOn={priceMode !== 'fixed'}
            onPress={() => onChange({ priceMode: priceMode === 'fixed' ? 'offers' : 'fixed' })}
          />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
