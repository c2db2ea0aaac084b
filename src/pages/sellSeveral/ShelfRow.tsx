import { memo, useState, type ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { Field, MoneyField } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Touchable } from '#src/components/ui/Touchable';
import { useCurrentGames } from '#src/utils/api/currentGames';
import { isUploadingFor } from '#src/utils/drafts/adForm';
import type { AdForm, Draft } from '#src/utils/drafts/drafts';
import { useLasting } from '#src/utils/hooks/useLasting';
import { useT } from '#src/utils/hooks/useT';
import { platformName } from '#src/utils/rules/game/platforms';
import { useAppSelector } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { ConditionSelect } from './ConditionSelect';
import { DetailsSheet } from './DetailsSheet';
import { RowGuide } from './RowGuide';
import { rowErrors } from './shelfForm';
import type { ChangeRows } from './useShelf';

/** A row that is only scrolled past asks the server nothing. */
const PASSING_MS = 200;

interface Props {
  row: Draft;
  isNear: boolean;
  showsErrors: boolean;
  onChange: ChangeRows;
  onRemove: (row: Draft) => void;
}

function photosText(t: Translator, { game, photos }: AdForm): string {
  const count = photos.filter(photo => !photo.refusal).length;
  if (count < photos.length) return t('sellSeveralPage.unusablePhoto');
  if (count === 0) return game?.provisional ? t('sellSeveralPage.needsPhoto') : '';
  return t('sellSeveralPage.photos', { count });
}

export const ShelfRow = memo(function ShelfRow({ row, isNear, showsErrors, onChange, onRemove }: Props): ReactNode {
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
  if (!game) return null;

  const errors = showsErrors ? rowErrors(t, form, isUploading) : {};
  const fields: FormProps = { draftId: row.id, form, errors, onChange: changes => onChange([row.id], changes) };
  const { condition: conditionError, price: priceError, ...detailErrors } = errors;
  const facts = dotted(
    platformId ? platformName(t, platformId) : t('sellSeveralPage.noPlatform'),
    form.edition,
    isUploading ? t('sellSeveralPage.uploading') : photosText(t, form),
  );

  return (
    <Stack role="group" aria-label={game.title} gap="s" style={styles.row}>
      <Field error={Object.values(detailErrors)[0] ?? row.shelf?.refusal ?? undefined}>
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
      <Row style={styles.fields}>
        <Stack fill>
          <ConditionSelect {...fields} error={conditionError} />
        </Stack>
        <Stack fill>
          <MoneyField
            hidesLabel
            label={t('sellSeveralPage.priceOf', { title: game.title })}
            placeholder={t('ad.price')}
            value={form.price}
            error={priceError}
            onChangeText={price => fields.onChange({ price })}
          />
        </Stack>
      </Row>
      <RowGuide form={form} isWanted={wasNear} onPrice={price => fields.onChange({ price })} />
      {showsDetails && <DetailsSheet {...fields} onClose={() => setShowsDetails(false)} />}
    </Stack>
  );
});

const useStyles = themed(colors => ({
  row: { padding: SPACE.m, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  top: { gap: 0, marginRight: -SPACE.s },
  game: { flex: 1 },
  fields: { alignItems: 'flex-start' },
}));
