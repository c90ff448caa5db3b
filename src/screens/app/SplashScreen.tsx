import {View} from 'react-native';

import {Mark} from '../../components';
import {createThemedStyles} from '../../theme';

export function SplashScreen() {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Mark size={112} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
