import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {SearchField} from '../Common/SearchField';

export const NewsSearchBar = (props: ComponentProps<typeof SearchField>) => (
  <View style={useStyles().bar}>
    <SearchField {...props} />
  </View>
);

const useStyles = makeStyles(colors => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
