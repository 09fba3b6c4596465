import {Children, Fragment, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';

export const Card = ({style, ...viewProps}: ViewProps) => {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
};

export const Divider = () => <View style={useStyles().divider} />;

/** A card of edge-to-edge rows with a hairline between them. */
export const RowGroup = ({style, children, ...viewProps}: ViewProps) => {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: {padding: space.lg, gap: space.sm},
  divider: {height: 1, backgroundColor: colors.hairline},
}));
