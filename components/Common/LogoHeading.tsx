import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Logo} from './Logo';

interface LogoHeadingProps {
  title: string;
  hint?: string;
}

export const LogoHeading = ({title, hint}: LogoHeadingProps) => (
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
