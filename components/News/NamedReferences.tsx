import {useNavigation} from '@react-navigation/native';
import {ScrollView} from 'react-native';
import {useQuotes} from '../../lib/Services/trendsService';
import {makeStyles} from '../../styles/theme';
import {ReferenceRow} from '../Common/ReferenceRow';

interface NamedReferencesProps {
  referenceIds: string[];
}

/** The prices of the tracked references that a headline names, docked below the story. */
export const NamedReferences = ({referenceIds}: NamedReferencesProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {data} = useQuotes();
  const quotes = referenceIds.flatMap(id => data?.get(id) ?? []);
  return quotes.length === 0 ? null : (
    <ScrollView style={styles.dock}>
      {quotes.map(quote => (
        <ReferenceRow
          key={quote.reference.id}
          showsBrand
          quote={quote}
          onPress={() =>
            navigation.navigate('ReferenceDetail', {
              referenceId: quote.reference.id,
            })
          }
        />
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  dock: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '25%',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
