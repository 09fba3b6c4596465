import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {countryName, describeAge} from '../../locales/phrases';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {Listing} from '../../types/listing';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface ListingRowProps {
  listing: Listing;
  price: {text: string; original: string | null; isApproximate: boolean};
  /** Says how long ago it was listed, for a list in that order. */
  hasAge?: boolean;
  onPress(): void;
}

export const ListingRow = ({
  listing,
  price,
  hasAge,
  onPress,
}: ListingRowProps) => {
  const {t} = useTranslation(['market', 'common']);
  const styles = useStyles();
  const {condition, imageUrl, listedAt, location} = listing;
  const facts = [
    condition && t(`values.${condition}`),
    listing.year,
    listing.boxPapers && t('filters.boxPapers'),
    hasAge && listedAt && describeAge(listedAt, Date.now()),
  ].filter(Boolean);
  const priceNotes = [
    price.isApproximate && t('common:approximate'),
    price.original,
    listing.isAuction && t('currentBid'),
  ].filter(Boolean);

  return (
    <Tappable role="link" onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.picture}>
        <Icon icon={faImage} color="outline" size={20} />
        {imageUrl && (
          <Image
            key={imageUrl}
            source={{uri: imageUrl}}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="detail" numberOfLines={2}>
          {listing.title}
        </AppText>
        <View style={styles.prices}>
          <AppText variant="headline" isFigure>
            {price.text}
          </AppText>
          {priceNotes.length > 0 && (
            <AppText variant="caption" color="muted" isFigure>
              {priceNotes.join(' · ')}
            </AppText>
          )}
        </View>
        {facts.length > 0 && (
          <AppText variant="caption" color="muted">
            {facts.join(' · ')}
          </AppText>
        )}
        <View style={styles.origin}>
          <Badge label={t(`sources.${listing.source}`)} />
          {location && (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={1}
              style={styles.place}>
              {[location.city, countryName(location.country)]
                .filter(Boolean)
                .join(', ')}
            </AppText>
          )}
        </View>
      </View>
    </Tappable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  picture: {
    width: '29%',
    maxWidth: 104,
    aspectRatio: 1,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  words: {flex: 1, gap: 2},
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  origin: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2},
  place: {flex: 1},
}));
