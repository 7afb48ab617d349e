import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { CONTINENTS } from '../../../domain/catalogue';
import type { Region } from '../../../domain/map/framing';

const REGIONS: readonly Region[] = ['world', ...CONTINENTS];

export const RegionChips = memo(
  (props: { chosen: Region | null; onChoose: (region: Region) => void }) => {
    const { t } = useTranslation();
    return (
      <ChoiceChips
        floating
        label={t('map.regions')}
        options={REGIONS}
        labelOf={region =>
          t(region === 'world' ? 'map.world' : `continent.${region}`)
        }
        {...props}
      />
    );
  },
);
