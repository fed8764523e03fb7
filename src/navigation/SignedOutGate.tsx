export { SignInScreen as SignedOutGate } from '../screens/signIn/SignInScreen';
