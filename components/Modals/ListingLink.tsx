import {useNavigation} from '@react-navigation/native';
import {useShownPrice} from '../../lib/Services/ratesService';
import type {Listing} from '../../types/listing';
import {ListingRow} from '../Common/ListingRow';

interface ListingLinkProps {
  listing: Listing;
  hasAge?: boolean;
}

/** A listing in the chosen currency, which opens in the in-app browser. */
export const ListingLink = ({listing, hasAge}: ListingLinkProps) => {
  const {url, title, price} = listing;
  const navigation = useNavigation();
  const showPrice = useShownPrice();
  return (
    <ListingRow
      listing={listing}
      price={showPrice(price)}
      hasAge={hasAge}
      onPress={() => navigation.navigate('Browser', {url, title})}
    />
  );
};
