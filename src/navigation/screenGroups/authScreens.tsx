import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { RequestCodeScreen } from '../../screens/auth/RequestCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { RootStack } from '../rootStack';
import { policyScreens } from './profileScreens';

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="RequestCode" component={RequestCodeScreen} />
    <RootStack.Screen name="EnterCode" component={EnterCodeScreen} />
    {policyScreens}
  </RootStack.Group>
);
