import { useState, type ReactNode } from 'react';
import { Credit } from '#src/components/ui/Credit';
import { Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { AccountRow } from './AccountRow';

const SOURCES = [
  { credit: 'accountPage.placesCredit', url: 'https://www.geonames.org' },
  { credit: 'accountPage.wikidataCredit', url: 'https://www.wikidata.org' },
  { credit: 'accountPage.libretroCredit', url: 'https://github.com/libretro/libretro-database' },
  { credit: 'accountPage.gamesCredit', url: 'https://www.igdb.com' },
] as const;

export function Credits(): ReactNode {
  const t = useT();
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded) return <AccountRow icon="info" label={t('accountPage.credits')} onPress={() => setUnfolded(true)} />;
  return (
    <Stack>
      <Heading size="small">{t('accountPage.credits')}</Heading>
      {SOURCES.map(({ credit, url }) => (
        <Credit key={url} url={url}>
          {t(credit)}
        </Credit>
      ))}
    </Stack>
  );
}
