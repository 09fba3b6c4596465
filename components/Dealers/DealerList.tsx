import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {NEAR_KM, type NearbyDealer} from '../../lib/Helpers/directoryHelper';
import type {WorldClock} from '../../lib/Helpers/openingHelper';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Divider} from '../Common/Card';
import {DealerRow} from './DealerRow';

export interface ResultsProps {
  results: NearbyDealer[];
  clock: WorldClock;
  wantedBrandIds: string[];
  selectedId?: string;
  onSelect(dealerId?: string): void;
}

interface DealerListProps extends ResultsProps {
  onEndReached(): void;
}

export const DealerList = ({
  results,
  clock,
  wantedBrandIds,
  selectedId,
  onSelect,
  onEndReached,
}: DealerListProps) => {
  const {t} = useTranslation('dealers');
  const [firstSelected] = useState(() =>
    results.findIndex(({dealer}) => dealer.id === selectedId),
  );
  const firstFar = results.findIndex(({km}) => km > NEAR_KM);
  return (
    <FlashList
      data={results}
      keyExtractor={({dealer}) => dealer.id}
      initialScrollIndex={firstSelected > 0 ? firstSelected : undefined}
      maintainVisibleContentPosition={{disabled: true}}
      ItemSeparatorComponent={Divider}
      onEndReached={onEndReached}
      renderItem={({item, index}) => (
        <>
          {index > 0 && index === firstFar && (
            <AppText
              role="heading"
              variant="label"
              color="muted"
              style={styles.further}>
              {t('results.further')}
            </AppText>
          )}
          <DealerRow
            {...item}
            clock={clock}
            wantedBrandIds={wantedBrandIds}
            isSelected={item.dealer.id === selectedId}
            onOpen={onSelect}
          />
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({
  further: {padding: space.lg, paddingBottom: space.sm},
});
