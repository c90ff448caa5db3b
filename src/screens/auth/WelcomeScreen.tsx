import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Mark, Screen, Text} from '../../components';
import {
  type HostedPage,
  selectIsSigningIn,
  selectSignIn,
} from '../../features/auth/signInSlice';
import {startSignIn} from '../../features/auth/signInThunks';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {CoverCollage} from './CoverCollage';
import {SignInNotice} from './SignInNotice';

const MIN_COLLAGE_HEIGHT = 56;

export function WelcomeScreen() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const signIn = useAppSelector(selectSignIn);
  const isSigningIn = useAppSelector(selectIsSigningIn);
  const isOffline = useAppSelector(selectIsOffline);

  const openPage = (page: HostedPage) => dispatch(startSignIn(page));
  const isSignInPageOpen =
    signIn.status === 'authorizing' && signIn.page === 'sign-in';
  const isPrimaryLoading = isSigningIn && !isSignInPageOpen;

  return (
    <Screen edges={['bottom']}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View
          style={[
            styles.collage,
            {minHeight: insets.top + MIN_COLLAGE_HEIGHT},
          ]}>
          <CoverCollage />
        </View>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Mark size={40} />
            <Text variant="title">{t('app.name')}</Text>
          </View>
          <Text role="heading" variant="display">
            {t('auth.headline')}
          </Text>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </View>
        <View style={styles.actions}>
          <SignInNotice
            signIn={signIn}
            isOffline={isOffline}
            onRetry={() => openPage('sign-in')}
          />
          <Button
            label={t(
              signIn.status === 'exchanging'
                ? 'auth.signingIn'
                : 'auth.register',
            )}
            loading={isPrimaryLoading}
            disabled={isOffline || isSignInPageOpen}
            onPress={() => openPage('register')}
          />
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            loading={isSignInPageOpen}
            disabled={isOffline || isPrimaryLoading}
            onPress={() => openPage('sign-in')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  collage: {flexGrow: 1},
  introduction: {gap: spacing.sm, paddingHorizontal: spacing.screen},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  tagline: {fontSize: 16, lineHeight: 22},
  actions: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
