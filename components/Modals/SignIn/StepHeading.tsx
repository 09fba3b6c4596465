import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Logo} from '../../Common/Logo';

interface StepHeadingProps {
  title: string;
  hint?: string;
}

export const StepHeading = ({title, hint}: StepHeadingProps) => (
  <View style={styles.heading}>
    <Logo size={56} />
    <AppText role="heading" variant="display" isCentered>
      {title}
    </AppText>
    {hint ? (
      <AppText color="muted" isCentered style={styles.hint}>
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
  hint: {alignSelf: 'stretch'},
});
