import {faDiamondTurnRight} from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {roundDistance} from '../../lib/Helpers/distanceHelper';
import type {WorldClock} from '../../lib/Helpers/openingHelper';
import {useBrandNames} from '../../lib/Services/dealersService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {Dealer} from '../../types/dealer';
import {DealerSummary} from '../Common/DealerSummary';
import {IconButton} from '../Common/IconButton';
import {useHandOff} from './useHandOff';

interface DealerRowProps {
  dealer: Dealer;
  clock: WorldClock;
  km?: number;
  /** Named first, since a long line of brands is cut short. */
  wantedBrandIds?: string[];
  isSelected?: boolean;
  onOpen?(dealerId: string): void;
}

export const DealerRow = memo(
  ({
    dealer,
    clock,
    km,
    wantedBrandIds = [],
    isSelected,
    onOpen,
  }: DealerRowProps) => {
    const {t} = useTranslation('dealers');
    const styles = useStyles();
    const navigation = useNavigation();
    const {region} = useRuntime();
    const namesOf = useBrandNames();
    const {getDirections, fallback} = useHandOff();
    const rankOf = (brandId: string) =>
      wantedBrandIds.includes(brandId) ? 0 : 1;

    const handleOpen = () => {
      onOpen?.(dealer.id);
      navigation.navigate('DealerDetail', {dealerId: dealer.id});
    };

    return (
      <View style={[styles.row, isSelected && styles.selected]}>
        <DealerSummary
          dealer={dealer}
          clock={clock}
          distance={
            km === undefined ? undefined : roundDistance(km, region.country)
          }
          brandNames={namesOf(
            [...dealer.brandIds].sort((a, b) => rankOf(a) - rankOf(b)),
          )}
          onPress={handleOpen}
        />
        <View style={styles.directions}>
          <IconButton
            icon={faDiamondTurnRight}
            color="onChip"
            label={t('detail.directionsTo', {name: dealer.name})}
            onPress={() => getDirections(dealer)}
          />
        </View>
        {fallback}
      </View>
    );
  },
);

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.lg,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.sunken},
  directions: {borderRadius: radius.round, backgroundColor: colors.chip},
}));
