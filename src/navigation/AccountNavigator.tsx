import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {createQueryClient} from '../cache/createQueryClient';
import {OverlayHost} from '../components/overlays/OverlayHost';
import {DeactivatedScreen, LoadingMemberScreen} from '../screens/account/BlockedScreens';
import {OnboardingScreen} from '../screens/account/OnboardingScreen';
import type {AccountScreenParams} from '../screens/account/params';
import {ResetPasswordScreen} from '../screens/account/ResetPasswordScreen';
import {SignInScreen, SignUpScreen} from '../screens/account/CredentialScreens';

const Stack = createNativeStackNavigator<AccountScreenParams>();

interface AccountNavigatorProps {
  status: 'signedOut' | 'withoutCompany' | 'loadingMember' | 'deactivated';
}

/** The screens shown to anyone who is not an active member. */
export function AccountNavigator({status}: AccountNavigatorProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer documentTitle={{enabled: false}}>
        <StatusBar barStyle="dark-content" />
        <OverlayHost>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {status === 'signedOut' && (
              <>
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="SignUp" component={SignUpScreen} />
                <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
              </>
            )}
            {status === 'withoutCompany' && (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
            {status === 'loadingMember' && (
              <Stack.Screen name="LoadingMember" component={LoadingMemberScreen} />
            )}
            {status === 'deactivated' && (
              <Stack.Screen name="Deactivated" component={DeactivatedScreen} />
            )}
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
