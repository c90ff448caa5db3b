import {type InitialState, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useReducedMotion} from '../components';
import {selectIsSignedIn} from '../features/auth/sessionSlice';
import {useSignInLinks} from '../features/auth/useSignInLinks';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {BrowseScreen} from '../screens/browse/BrowseScreen';
import {BuyCreditsScreen} from '../screens/credits/BuyCreditsScreen';
import {PurchaseHistoryScreen} from '../screens/profile/PurchaseHistoryScreen';
import {RequestHistoryScreen} from '../screens/profile/RequestHistoryScreen';
import {VenueScreen} from '../screens/venue/VenueScreen';
import {useAppSelector} from '../store/hooks';
import {navigationRef} from './navigationRef';
import {SessionHost} from './SessionHost';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({initialState}: {initialState?: InitialState}) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isReducedMotion = useReducedMotion();
  const theme = useNavigationTheme();
  useSignInLinks();

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReducedMotion ? 'fade' : 'default',
        }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Venue" component={VenueScreen} />
            <Stack.Screen name="Browse" component={BrowseScreen} />
            {/* Not a modal: iOS cannot present Browse's sheet while a modal is closing. */}
            <Stack.Screen
              name="BuyCredits"
              component={BuyCreditsScreen}
              options={{
                animation: isReducedMotion ? 'fade' : 'slide_from_bottom',
              }}
            />
            <Stack.Screen
              name="RequestHistory"
              component={RequestHistoryScreen}
            />
            <Stack.Screen
              name="PurchaseHistory"
              component={PurchaseHistoryScreen}
            />
          </>
        ) : (
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{animationTypeForReplace: 'pop'}}
          />
        )}
      </Stack.Navigator>
      {isSignedIn && <SessionHost />}
    </NavigationContainer>
  );
}
