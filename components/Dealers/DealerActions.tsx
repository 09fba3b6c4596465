import {faDiamondTurnRight} from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faPhone} from '@fortawesome/free-solid-svg-icons/faPhone';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {webDirectionsUrl} from '../../lib/Helpers/handOffHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showFailure} from '../../lib/Services/toastService';
import {fullAddressOf} from '../../locales/dealerPhrases';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {Dealer} from '../../types/dealer';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Icon, type IconShape} from '../Common/Icon';
import {Tappable} from '../Common/Tappable';
import {useHandOff} from './useHandOff';

interface DealerActionsProps {
  dealer: Dealer;
}

export const DealerActions = ({dealer}: DealerActionsProps) => {
  const {t} = useTranslation(['dealers', 'common']);
  const styles = useStyles();
  const {share} = useRuntime();
  const {getDirections, call, visit, fallback} = useHandOff();
  const {name, phone, website} = dealer;

  const handleShare = () =>
    share({
      title: name,
      message: [name, fullAddressOf(dealer), phone].filter(Boolean).join('\n'),
      url: webDirectionsUrl(dealer),
    }).catch(showFailure);

  const tile = (icon: IconShape, label: string, onPress: () => void) => (
    <Tappable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="onChip" />
      <AppText variant="label" color="onChip">
        {label}
      </AppText>
    </Tappable>
  );

  return (
    <View style={styles.actions}>
      <Button
        icon={faDiamondTurnRight}
        label={t('detail.directions')}
        onPress={() => getDirections(dealer)}
      />
      <View style={styles.tiles}>
        {phone && tile(faPhone, t('detail.call'), () => call(phone))}
        {website && tile(faGlobe, t('detail.website'), () => visit(website))}
        {tile(faShareNodes, t('common:share'), handleShare)}
      </View>
      {fallback}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  actions: {gap: space.sm},
  tiles: {flexDirection: 'row', gap: space.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.chip,
  },
}));
