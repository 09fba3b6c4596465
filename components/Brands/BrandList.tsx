import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {withLetterHeadings} from '../../lib/Helpers/brandSearchHelper';
import {countryName} from '../../locales/phrases';
import {makeStyles} from '../../styles/theme';
import {space, TOUCH_TARGET} from '../../styles/tokens';
import type {Brand} from '../../types/catalogue';
import {AppText} from '../Common/AppText';
import {ListRow} from '../Common/ListRow';
import {BrandMark} from './BrandMark';
import {LetterIndex} from './LetterIndex';

interface BrandListProps {
  brands: Brand[];
  /** Search results come best first, and have no letters. */
  isAlphabetical: boolean;
}

type Row = Brand | string;

const isLetter = (row: Row) => typeof row === 'string';

export const BrandList = ({brands, isAlphabetical}: BrandListProps) => {
  const styles = useStyles();
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo<Row[]>(
    () => (isAlphabetical ? withLetterHeadings(brands) : brands),
    [brands, isAlphabetical],
  );
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [rows]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={row => (isLetter(row) ? row : row.id)}
        getItemType={row => typeof row}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={!isAlphabetical}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: row}) =>
          isLetter(row) ? (
            <AppText
              role="heading"
              variant="label"
              color="muted"
              style={styles.letter}>
              {row}
            </AppText>
          ) : (
            <BrandRow brand={row} />
          )
        }
      />
      {isAlphabetical && (
        <LetterIndex
          letters={rows.filter(isLetter)}
          onPick={letter =>
            list.current?.scrollToIndex({
              index: rows.indexOf(letter),
              animated: false,
            })
          }
        />
      )}
    </View>
  );
};

const BrandRow = ({brand}: {brand: Brand}) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={brand.name}
      hint={[countryName(brand.country), brand.founded]
        .filter(Boolean)
        .join(' · ')}
      leading={<BrandMark name={brand.name} />}
      trailing={<View style={useStyles().underIndex} />}
      onPress={() => navigation.navigate('BrandDetail', {brandId: brand.id})}
    />
  );
};

const useStyles = makeStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.card},
  letter: {
    marginLeft: space.lg,
    marginRight: TOUCH_TARGET,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  underIndex: {width: space.lg},
}));
