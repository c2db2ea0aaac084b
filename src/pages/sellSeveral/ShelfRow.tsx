import { memo, useState, type ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { Field } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { DoubtfulLine } from '#src/components/gamePicker/DoubtfulLine';
import { IconButton } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useCurrentGames } from '#src/utils/api/currentGames';
import { choosing, isPhotoAdvised, isUploadingFor } from '#src/utils/drafts/adForm';
import type { AdForm, Draft } from '#src/utils/drafts/drafts';
import { hasOwnExchange } from '#src/utils/drafts/fillShelf';
import { DESCRIBE_PART } from '#src/utils/drafts/partWording';
import { useLasting } from '#src/utils/hooks/useLasting';
import { useT } from '#src/utils/hooks/useT';
import { manualText } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { platformName } from '#src/utils/rules/game/platforms';
import { useAppSelector } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { pastedLineText } from '#src/utils/format/pastedLine';
import { DetailsSheet } from './DetailsSheet';
import { RowFields } from './RowFields';
import { RowGuide } from './RowGuide';
import { rowErrors } from './shelfForm';
import type { PriceFields } from './usePriceFields';
import type { ChangeRows } from './useShelf';

/** A row that is only scrolled past asks the server nothing. */
const PASSING_MS = 200;

interface Props {
  row: Draft;
  isNear: boolean;
  showsErrors: boolean;
  onChange: ChangeRows;
  onRemove: (row: Draft) => void;
  prices: PriceFields;
}

function photosText(t: Translator, form: AdForm): string {
  const { game, photos } = form;
  const count = photos.filter(photo => !photo.refusal).length;
  if (count < photos.length) return t('sellSeveralPage.unusablePhoto');
  if (count === 0)
    return game?.provisional
      ? t('sellSeveralPage.needsPhoto')
      : isPhotoAdvised(form)
        ? t('sellSeveralPage.photoAdvised')
        : '';
  return t('sellSeveralPage.photos', { count });
}

export const ShelfRow = memo(function ShelfRow({
  row,
  isNear,
  showsErrors,
  onChange,
  onRemove,
  prices,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { form } = row;
  const { game, platformId } = form;
  const isUploading = useAppSelector(state => isUploadingFor(form, state.drafts.uploads));
  const [showsDetails, setShowsDetails] = useState(false);
  const [wasNear, setWasNear] = useState(false);
  const staysNear = useLasting(isNear, PASSING_MS);
  if (staysNear && !wasNear) setWasNear(true);
  useCurrentGames(wasNear ? row : undefined);
  const pasted = row.shelf?.pasted;
  if (!game)
    return (
      pasted && (
        <Field error={showsErrors ? t('sellSeveralPage.unsettled') : undefined}>
          <DoubtfulLine
            {...pasted}
            purpose="sell"
            platformId={platformId}
            onPick={(...choice) => onChange([row.id], choosing(form, ...choice))}
            onRemove={() => onRemove(row)}
          />
        </Field>
      )
    );

  const errors = showsErrors ? rowErrors(t, form, isUploading) : {};
  const fields: FormProps = { draftId: row.id, form, errors, onChange: changes => onChange([row.id], changes) };
  const detailError = Object.entries(errors).find(
    ([name]) => !['condition', 'price', 'platformId'].includes(name),
  )?.[1];
  const facts = dotted(
    platformId ? platformName(t, platformId) : t('sellSeveralPage.noPlatform'),
    form.region && REGION_NAMES[form.region],
    manualText(t, form.hasManual),
    form.edition,
    isUploading ? t('sellSeveralPage.uploading') : photosText(t, form),
  );

  return (
    <Stack role="group" aria-label={game.title} gap="s" style={styles.row}>
      <Field error={detailError ?? row.shelf?.refusal ?? undefined}>
        <Row style={styles.top}>
          <Touchable onPress={() => setShowsDetails(true)} style={styles.game}>
            <GameRow game={game} platformId={platformId ?? game.platforms[0]} facts={facts} />
          </Touchable>
          <IconButton
            label={t('sellSeveralPage.photosOf', { title: game.title })}
            icon="camera"
            onPress={() => setShowsDetails(true)}
          />
          <IconButton
            label={t('sellSeveralPage.remove', { title: game.title })}
            icon="x"
            onPress={() => onRemove(row)}
          />
        </Row>
      </Field>
      {row.adId && <Notice>{t('sellSeveralPage.alreadyPublished')}</Notice>}
      {pasted && (
        <Text size="caption" tone="muted" numberOfLines={2}>
          {t('format.quoted', { text: pastedLineText(pasted.line) })}
        </Text>
      )}
      <RowFields
        {...fields}
        game={game}
        priceRef={field => prices.note(row.id, field)}
        onPriceDone={() => prices.focusAfter(row.id)}
      />
      {hasOwnExchange(form) && <Notice icon="repeat">{DESCRIBE_PART.exchange(form, t)}</Notice>}
      <RowGuide form={form} isWanted={wasNear} onPrice={price => fields.onChange({ price })} />
      {showsDetails && <DetailsSheet {...fields} onClose={() => setShowsDetails(false)} />}
    </Stack>
  );
});

const useStyles = themed(colors => ({
  row: { padding: SPACE.m, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  top: { gap: 0, marginRight: -SPACE.s },
  game: { flex: 1 },
}));
