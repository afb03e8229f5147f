import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { getInitials } from '../../helpers/accounts/initials';
import { useColors } from '../../hooks/useColors';
import { RADIUS } from '../../theme/tokens';

/** A person's initials in a circle. */
export function Avatar({ name, isProminent = false }) {
  const backgroundColor = useColors()[isProminent ? 'accent' : 'surfaceRaised'];
  const size = isProminent ? 52 : 40;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={isProminent ? 'valueSmall' : 'captionStrong'}
        color={isProminent ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
